import { defineStrings } from '../defineStrings';

export const account = defineStrings(
    {
        title: 'Account',
        signedIn: 'Signed in',
        signedOut: 'Not signed in',
        deviceOnly: 'This device only',
        noDetails: 'It holds no name or address.',
        verified: 'Verified by e-mail code',
        id: 'Account ID',
        unsent: 'The code could not be sent. Check your connection and try again.',
        fact: {
            records: { title: 'Records stay on this device', detail: 'An account does not back them up or sync them.' },
            newPhone: { title: 'Premium follows your store account', detail: 'On a new phone, use Restore purchases.' },
        },
        device: {
            heading: 'An account for your purchase',
            message:
                'Buying or restoring Premium needs an account. It is a random ID kept on this device, with nothing to fill in.',
            continue: 'Continue on this device',
        },
        address: {
            heading: 'Sign in to buy or restore',
            message:
                'Only Premium needs an account. Enter your e-mail address to get a {{digits}}-digit code. There is no password.',
            label: 'E-mail address',
            invalid: 'Enter an address like name@example.com.',
            send: 'Send code',
        },
        code: {
            heading: 'Check your e-mail',
            message: 'A code was sent to {{email}}. It works for {{validMinutes}} minutes.',
            label: '{{digits}}-digit code',
            signIn: 'Sign in',
            resend: 'Send a new code',
            resendIn: 'Send a new code in {{seconds}} s',
            resent: 'New code sent',
            changeAddress: 'Use another address',
            problem: {
                malformed: 'Enter the {{digits}} digits from the e-mail.',
                wrong: 'That code is wrong. Tries left: {{triesLeft}}.',
                expired: 'That code has expired. Send a new one.',
                locked: 'Too many wrong tries. Send a new code.',
            },
        },
        leaving: 'Signing out or deleting the account keeps all your records, and does not cancel a subscription.',
        untouched: 'Your records stay on this device. A subscription is not canceled: do that in the store.',
        signOut: { label: 'Sign out', question: 'Sign out?', accept: 'Sign out', done: 'Signed out' },
        delete: { label: 'Delete account', question: 'Delete this account?', accept: 'Delete', done: 'Account deleted' },
    },
    {
        title: 'アカウント',
        signedIn: 'ログイン中',
        signedOut: '未ログイン',
        deviceOnly: 'この端末のみ',
        noDetails: '名前やメールアドレスは含まれません。',
        verified: 'メールのコードで確認済み',
        id: 'アカウントID',
        unsent: 'コードを送信できませんでした。通信状況を確認して、もう一度お試しください。',
        fact: {
            records: { title: '記録はこの端末に保存', detail: 'アカウントでバックアップや同期はされません。' },
            newPhone: { title: '購入はストアから引き継ぎ', detail: '機種変更のあとは「購入を復元」を使います。' },
        },
        device: {
            heading: '購入のためのアカウント',
            message: 'プレミアムの購入と復元にはアカウントが必要です。この端末に保存されるランダムなIDで、入力は不要です。',
            continue: 'この端末で続ける',
        },
        address: {
            heading: 'ログインして購入・復元',
            message: 'アカウントが必要なのはプレミアムだけです。メールで{{digits}}桁のコードを送ります。パスワードは不要です。',
            label: 'メールアドレス',
            invalid: 'name@example.com の形式で入力してください。',
            send: 'コードを送信',
        },
        code: {
            heading: 'メールを確認してください',
            message: '{{email}} にコードを送りました。有効期限は{{validMinutes}}分です。',
            label: '{{digits}}桁のコード',
            signIn: 'ログイン',
            resend: 'コードを再送信',
            resendIn: '再送信まであと{{seconds}}秒',
            resent: '新しいコードを送りました',
            changeAddress: '別のアドレスを使う',
            problem: {
                malformed: 'メールに届いた{{digits}}桁の数字を入力してください。',
                wrong: 'コードが違います。あと{{triesLeft}}回入力できます。',
                expired: 'コードの有効期限が切れました。再送信してください。',
                locked: '入力回数の上限に達しました。コードを再送信してください。',
            },
        },
        leaving: 'ログアウトやアカウントの削除をしても、記録はすべて残ります。サブスクリプションは解約されません。',
        untouched: '記録はこの端末に残ります。サブスクリプションは解約されません。解約はストアで行ってください。',
        signOut: { label: 'ログアウト', question: 'ログアウトしますか？', accept: 'ログアウト', done: 'ログアウトしました' },
        delete: {
            label: 'アカウントを削除',
            question: 'アカウントを削除しますか？',
            accept: '削除',
            done: 'アカウントを削除しました',
        },
    }
);
