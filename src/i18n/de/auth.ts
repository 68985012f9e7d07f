import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Straßen erfassen und Schäden beheben.',
  email: 'Dienstliche E-Mail',
  emailPlaceholder: 'name@ihre-gemeinde.de',
  sendCode: 'Code senden',
  noPassword:
    'Wir senden Ihnen einen 6-stelligen Code. Ein Passwort gibt es nicht.',
  expired: {
    title: 'Bitte melden Sie sich erneut an',
    message:
      'Ihre Anmeldung ist abgelaufen. Nicht gesendete Bilder und Aufträge sind auf diesem Telefon gesichert.',
  },
  checkEmail: 'Postfach prüfen',
  codeSentTo: 'Ihr 6-stelliger Code ging an',
  code: '6-stelliger Code',
  signIn: 'Anmelden',
  resendIn: 'Neuer Code in {{time}}',
  resend: 'Neuen Code senden',
  resent: 'Wir haben einen neuen Code gesendet',
  useAnotherEmail: 'Andere E-Mail verwenden',
  noOrganisation: {
    title: 'Konto mit keiner Organisation verknüpft',
    message:
      'Bitten Sie Ihren Admin, {{email}} hinzuzufügen, und melden Sie sich dann erneut an.',
  },
  errors: {
    invalidEmail: 'Geben Sie eine Adresse wie name@ihre-gemeinde.de ein.',
    incompleteCode: 'Geben Sie alle 6 Ziffern ein.',
    invalidCode:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    rateLimited: 'Zu viele Versuche. Bitte versuchen Sie es später erneut.',
    offline: 'Sie sind offline. Zum Anmelden brauchen Sie Internet.',
    unavailable:
      'Kerbline ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
};
