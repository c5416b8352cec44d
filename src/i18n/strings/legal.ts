import { defineStrings } from '../defineStrings';

export const legal = defineStrings(
    {
        terms: {
            title: 'Terms of use',
            link: 'Terms',
            summary: 'Hitofuri is free to use. Premium is optional, and your records are yours either way.',
            clauses: {
                use: {
                    heading: 'Using the app',
                    text: 'Hitofuri is a personal log. Its totals show practice, not skill, and nothing in it is coaching or medical advice. Swing where it is safe, and stop if something hurts.',
                },
                records: {
                    heading: 'Your records',
                    text: 'Records are kept only on this device. If you delete the app or lose the device, only a backup file that you exported can bring them back.',
                },
                payment: {
                    heading: 'Paying for Premium',
                    text: 'Premium is a monthly or yearly subscription, sold through the App Store or Google Play at the price shown before you buy. Both plans have the same features. If you are a minor, ask a parent or guardian first.',
                },
                renewal: {
                    heading: 'Renewing and canceling',
                    text: 'A subscription renews automatically unless you cancel it in the store at least 24 hours before its period ends. After you cancel, Premium lasts through the period you paid for. Deleting the app or your account does not cancel it. The store handles refunds under its own rules.',
                },
                ending: {
                    heading: 'When Premium ends',
                    text: 'Every record and saved set stays usable. Comparisons, game-type analysis and reports lock, ads return, and the free limit applies to new sets.',
                },
                warranty: {
                    heading: 'No warranty',
                    text: 'The app is provided as it is, as far as the law allows. These terms do not limit your rights as a consumer. The terms of the store you got the app from also apply.',
                },
            },
        },
        privacy: {
            title: 'Privacy policy',
            link: 'Privacy',
            summary: 'What you log stays on this device. It leaves only when you share a backup or a report yourself.',
            clauses: {
                records: {
                    heading: 'Your records',
                    text: 'Swings, drills, journals and games are stored on this device. There is no cloud backup and no sync. Deleting the app deletes them.',
                },
                account: {
                    heading: 'Your account',
                    text: 'An account is needed only to buy or restore Premium, and is kept on this device. If sign-in asks for an e-mail address, it is passed to the publisher’s mail service to deliver your code. You can delete the account in Settings.',
                },
                purchases: {
                    heading: 'Purchases',
                    text: 'Apple or Google takes the payment, and keeps your account’s random ID with the purchase. The app never sees your payment details.',
                },
                analytics: {
                    heading: 'Usage analytics',
                    text: 'Off unless you turn them on. They send the publisher the name of an action, such as “practice logged”, and a count. They carry no ID and nothing that you typed.',
                },
                crashes: {
                    heading: 'Crash reports',
                    text: 'Off unless you turn them on. They send the publisher the kind of error, its place in the app’s code, the app’s version and the name of the operating system. The error’s message is left out. As with any connection, the server that receives analytics or a report can see your IP address.',
                },
                ads: {
                    heading: 'Ads',
                    text: 'The free plan may show a banner. The app gives advertisers none of your records and no account details. Premium loads no ads.',
                },
            },
        },
    },
    {
        terms: {
            title: '利用規約',
            link: '利用規約',
            summary: 'ひとふりは無料で使えます。プレミアムへの登録は任意で、どちらの場合も記録はあなたのものです。',
            clauses: {
                use: {
                    heading: 'アプリの利用',
                    text: 'ひとふりは個人用の練習記録アプリです。回数は練習量の記録で、上手さを表すものではありません。指導や医療上の助言を行うものでもありません。安全な場所で練習し、痛みがあるときは中止してください。',
                },
                records: {
                    heading: '記録について',
                    text: '記録はこの端末にだけ保存されます。アプリを削除したり端末をなくしたりした場合、書き出しておいたバックアップからのみ復元できます。',
                },
                payment: {
                    heading: 'プレミアムの料金',
                    text: 'プレミアムは月額または年額のサブスクリプションです。購入前に表示される価格で、App StoreまたはGoogle Playを通じて販売されます。どちらのプランも機能は同じです。未成年の方は保護者の同意を得てください。',
                },
                renewal: {
                    heading: '更新と解約',
                    text: '期間終了の24時間前までにストアで解約しない限り、自動で更新されます。解約後も、支払い済みの期間が終わるまで利用できます。アプリやアカウントを削除しても解約にはなりません。返金は各ストアの規定に従います。',
                },
                ending: {
                    heading: 'プレミアムの終了後',
                    text: '記録と保存済みの練習セットは、すべてそのまま使えます。期間比較、試合の種類別の分析、レポートは利用できなくなり、広告が表示されます。セットの追加には無料プランの上限が適用されます。',
                },
                warranty: {
                    heading: '免責事項',
                    text: 'このアプリは、法令で認められる範囲で現状のまま提供されます。この規約は消費者としての権利を制限しません。アプリを入手したストアの規約も適用されます。',
                },
            },
        },
        privacy: {
            title: 'プライバシーポリシー',
            link: 'プライバシー',
            summary: '記録はこの端末に保存されます。自分でバックアップやレポートを共有しない限り、外には出ません。',
            clauses: {
                records: {
                    heading: '記録',
                    text: '素振り、練習種目、野球ノート、試合の記録はこの端末に保存されます。クラウドへのバックアップや同期は行いません。アプリを削除すると記録も消えます。',
                },
                account: {
                    heading: 'アカウント',
                    text: 'アカウントはプレミアムの購入と復元にだけ必要で、この端末に保存されます。ログイン時にメールアドレスを入力した場合、コードを届けるために提供元のメール送信サービスへ渡されます。アカウントは設定から削除できます。',
                },
                purchases: {
                    heading: '購入',
                    text: '支払いはAppleまたはGoogleが処理し、アカウントのランダムなIDを購入情報とともに保管します。アプリが支払い情報を受け取ることはありません。',
                },
                analytics: {
                    heading: '利用状況の分析',
                    text: 'オンにしない限り送信されません。「練習を記録した」などの操作の種類と回数を提供元に送ります。IDや入力した内容は含まれません。',
                },
                crashes: {
                    heading: 'クラッシュレポート',
                    text: 'オンにしない限り送信されません。エラーの種類、プログラム内の発生箇所、アプリのバージョン、OSの種類を提供元に送ります。エラーの本文は含まれません。なお、ほかの通信と同じく、分析やレポートの送信先にはIPアドレスが伝わります。',
                },
                ads: {
                    heading: '広告',
                    text: '無料プランではバナー広告が表示されることがあります。記録やアカウントの情報を広告主に渡すことはありません。プレミアムでは広告を読み込みません。',
                },
            },
        },
    }
);
