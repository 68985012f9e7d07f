import { SIGN_IN_CODE_LIFETIME_MS, type Language } from '@kerbline/contract';
import type { MailContent } from '../mail/mailer';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60_000;

const TEXTS: Record<
  Language,
  Record<'subject' | 'instruction' | 'validity' | 'notice', string>
> = {
  en: {
    subject: 'is your Kerbline sign-in code',
    instruction: 'Enter this code in the Kerbline app to sign in:',
    validity: `The code works once and expires in ${LIFETIME_MINUTES} minutes.`,
    notice:
      'If you did not ask for it, you can ignore this e-mail. Never give the code to anyone.',
  },
  de: {
    subject: 'ist Ihr Anmeldecode für Kerbline',
    instruction:
      'Geben Sie diesen Code in der Kerbline-App ein, um sich anzumelden:',
    validity: `Der Code gilt einmal und läuft in ${LIFETIME_MINUTES} Minuten ab.`,
    notice:
      'Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren. Geben Sie den Code nie weiter.',
  },
};

/** The mail holds no text from the request, so nothing in it needs escaping. */
export function buildSignInMail(code: string, language: Language): MailContent {
  const { subject, instruction, validity, notice } = TEXTS[language];
  return {
    subject: `${code} ${subject}`,
    text: [instruction, code, validity, notice].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:32px 24px;background:#ffffff;color:#14181f;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:440px;margin:auto">
<p style="font-size:22px;font-weight:600">Kerbline</p>
<p>${instruction}</p>
<p style="padding:16px;border-radius:12px;background:#f1f3f6;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
<p>${validity}</p>
<p style="color:#555e6b;font-size:14px">${notice}</p>
</div>
</body>
</html>`,
  };
}
