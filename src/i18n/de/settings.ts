import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  uploads: {
    title: 'Uploads und Speicher',
    wifiOnly: 'Nur im WLAN hochladen',
    wifiOnlyHint: 'Außer kurzen Sprachnotizen',
    mobileDataAllowed: 'Nutzt auch mobile Daten',
    mobileDataTitle: 'Über mobile Daten hochladen?',
    mobileDataMessage:
      'Ein Tag Befahrung ergibt etwa 10 GB Bilder. Das kann Ihr Datenvolumen aufbrauchen und Kosten verursachen.',
    allowMobileData: 'Mobile Daten nutzen',
    storageUsed: 'Belegter Speicher',
    freeable: '{{size}} freigebbar',
    freeTitle: '{{size}} freigeben?',
    freeMessage:
      'Die Bilder vollständig hochgeladener Befahrungen werden von diesem Telefon gelöscht. Die Ergebnisse bleiben verfügbar, nicht Gesendetes bleibt erhalten.',
    free: 'Speicher freigeben',
    freed: 'Speicher freigegeben',
    freeFailed:
      'Einige Bilder ließen sich nicht löschen. Bitte versuchen Sie es erneut.',
  },
  preferences: {
    title: 'Allgemein',
    mapStyle: 'Kartenstil',
    units: 'Einheiten',
    defaultCategory: 'Standardkategorie',
    defaultCategoryHint: 'Neue Aufträge beginnen damit.',
    appearance: 'Darstellung',
    language: 'Sprache',
    sounds: 'Töne',
    soundsHint: 'Signale bei der Fahrt',
  },
  mapStyles: { standard: 'Standard', muted: 'Dezent', satellite: 'Satellit' },
  units: { metric: 'Metrisch', imperial: 'Imperial' },
  unitHints: { metric: 'Kilometer und Meter', imperial: 'Meilen und Fuß' },
  appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  account: {
    title: 'Konto',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    signOutMessage:
      'Alles wurde gesendet. Zum erneuten Anmelden brauchen Sie Internet und Ihre E-Mails.',
    unsentTitle: 'Trotz ungesendeter Daten abmelden?',
    unsentMessage:
      'Noch nicht gesendet: {{items}}. Alles bleibt sicher auf diesem Telefon und wird gesendet, sobald Sie sich hier wieder anmelden.',
    images_one: '{{count, number}} Bild',
    images_other: '{{count, number}} Bilder',
    workOrders_one: '{{count, number}} Auftrag',
    workOrders_other: '{{count, number}} Aufträge',
    staySignedIn: 'Angemeldet bleiben',
  },
  roles: { field: 'Außendienst', admin: 'Admin' },
  organisationKinds: {
    municipality: 'Gemeinde',
    county: 'Landkreis',
    city: 'Stadt',
  },
  about: { title: 'Info', version: 'Version' },
  credits: {
    title: 'Quellen',
    open: 'Open Source und Daten',
    data: 'Daten und Modelle',
    design: 'Schrift und Symbole',
    software: 'Software',
    roadDamage: 'Straßenfotos, mit denen die Schadenserkennung trainiert wurde',
    objectDetector: 'Findet Personen und Fahrzeuge zum Maskieren',
    textDetector: 'Findet Kennzeichen zum Maskieren',
    speech: 'Transkribiert aufgenommene Sprachnotizen',
  },
};
