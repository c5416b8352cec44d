import { defineStrings } from '../defineStrings';

export const premium = defineStrings(
    {
        title: 'Hitofuri Premium',
        get: 'Get Premium',
        subscribe: 'Subscribe',
        subscribed: 'You have Premium',
        restore: 'Restore purchases',
        restoreShort: 'Restore',
        manage: 'Manage subscription',
        manageFailed: { text: 'Could not open the store', detail: 'Open Subscriptions in the App Store or Google Play.' },
        benefit: {
            sets: 'Unlimited practice sets',
            compare: 'Compare any two periods',
            gameTypes: 'Official vs practice game stats',
            reports: 'PDF review reports',
            noAds: 'No ads',
        },
        choosePlan: 'Choose a plan',
        period: { monthly: 'Monthly', yearly: 'Yearly' },
        price: { monthly: '{{price}} / month', yearly: '{{price}} / year' },
        prices: {
            loading: 'Getting prices from the store…',
            failed: 'Could not load prices',
            advice: 'Check your connection, then try again.',
        },
        renewal:
            'Both plans have the same features. Your store account is charged, and the plan renews automatically unless you cancel in the store at least 24 hours before it ends. Your records stay yours when Premium ends.',
        result: {
            success: 'Welcome to Premium',
            restored: 'Premium restored',
            pending: { text: 'Your purchase is pending', detail: 'Premium starts by itself once the payment is approved.' },
            unconfirmed: {
                text: 'Your purchase went through',
                detail: 'Premium starts as soon as the store confirms it. There is no need to buy again.',
            },
            nothingToRestore: {
                text: 'No subscription to restore',
                detail: 'Check that this device uses the store account that bought Premium.',
            },
            unfinished: {
                text: 'Purchases were not restored',
                detail: 'To restore them, stay online and sign in if the store asks.',
            },
            unreachable: { text: 'Could not reach the store', detail: 'Check your connection and try again.' },
            refused: {
                text: 'The store refused the purchase',
                detail: 'Check your payment method and purchase limits in the store, then try again.',
            },
        },
        plan: {
            free: 'Free plan',
            freeDetail: 'Logging and full history are always free.',
            until: 'Premium until {{date}}',
            active: 'Your subscription is active.',
            ended: 'Premium has ended. Your records are all here.',
        },
        privacy: {
            title: 'Privacy',
            analyticsOn: 'Usage analytics',
            crashOn: 'Crash reports',
            promise:
                'Analytics send only event names and counts. Crash reports send the kind of error, where it happened, the app’s version and the operating system. Nothing you write is included.',
        },
    },
    {
        title: 'ひとふり プレミアム',
        get: 'プレミアムに登録',
        subscribe: '登録する',
        subscribed: 'プレミアムを利用中です',
        restore: '購入を復元',
        restoreShort: '購入を復元',
        manage: 'サブスクリプションを管理',
        manageFailed: { text: 'ストアを開けませんでした', detail: 'App StoreまたはGoogle Playから直接確認してください。' },
        benefit: {
            sets: '練習セットを無制限に保存',
            compare: '好きな2つの期間を比較',
            gameTypes: '公式戦と練習試合を並べて分析',
            reports: 'PDFの振り返りレポート',
            noAds: '広告なし',
        },
        choosePlan: 'プランを選択',
        period: { monthly: '月額プラン', yearly: '年額プラン' },
        price: { monthly: '{{price}} / 月', yearly: '{{price}} / 年' },
        prices: {
            loading: 'ストアから価格を取得しています…',
            failed: '価格を取得できませんでした',
            advice: '通信状況を確認して、もう一度お試しください。',
        },
        renewal:
            'どちらのプランも機能は同じです。料金はストアのアカウントに請求され、期間終了の24時間前までにストアで解約しない限り自動更新されます。プレミアムが終了しても記録は残ります。',
        result: {
            success: 'プレミアムへようこそ',
            restored: 'プレミアムを復元しました',
            pending: { text: '購入は保留中です', detail: '支払いが承認されると、自動でプレミアムが始まります。' },
            unconfirmed: {
                text: '購入を受け付けました',
                detail: 'ストアで確認できしだい、プレミアムが始まります。再購入は不要です。',
            },
            nothingToRestore: {
                text: '復元できる購入がありません',
                detail: '購入したときと同じストアのアカウントか確認してください。',
            },
            unfinished: { text: '購入の復元は完了していません', detail: '復元には、通信とストアへのサインインが必要です。' },
            unreachable: { text: 'ストアに接続できませんでした', detail: '通信状況を確認して、もう一度お試しください。' },
            refused: {
                text: '購入が承認されませんでした',
                detail: 'ストアで支払い方法や購入の制限を確認して、もう一度お試しください。',
            },
        },
        plan: {
            free: '無料プラン',
            freeDetail: '記録と履歴は無料です。',
            until: '{{date}}までプレミアムを利用できます',
            active: 'サブスクリプションは有効です。',
            ended: 'プレミアムは終了しました。記録は残っています。',
        },
        privacy: {
            title: 'プライバシー',
            analyticsOn: '利用状況の分析',
            crashOn: 'クラッシュレポート',
            promise:
                '利用状況の分析は操作の種類と回数だけを、クラッシュレポートはエラーの種類、発生箇所、アプリのバージョン、OSの種類を送信します。入力した文章は含まれません。',
        },
    }
);
