import type { handsFree as english } from '../en/handsFree';

export const handsFree: typeof english = {
  settings: {
    title: 'Freihändig',
    button: 'Bluetooth-Taste',
    paired: 'Gekoppelt',
    notPaired: 'Nicht gekoppelt',
    pairNew: 'Koppeln',
    forget: 'Taste entfernen',
    forgotten: 'Taste entfernt',
    transcription: 'Spracheingabe',
    microphone: 'Mikrofon erlauben',
    microphoneHint: 'Nötig für Sprachnotizen',
    voiceLanguage: 'Diktiersprache',
    voiceLanguageHint: 'Online transkribiert der Sprachdienst Ihres Telefons.',
    noOfflineTranscription: 'Offline-Notizen bleiben nur Audio',
  },
  voiceLanguages: {
    'en-US': 'Englisch (USA)',
    'en-GB': 'Englisch (UK)',
    'de-DE': 'Deutsch',
    'fr-FR': 'Französisch',
    'it-IT': 'Italienisch',
    'es-ES': 'Spanisch',
    'pl-PL': 'Polnisch',
  },
  pairing: {
    title: 'Taste koppeln',
    instructionsTitle: 'Schäden per Tastendruck markieren',
    instructionsMessage:
      'Geeignet ist jede Bluetooth-Taste, die sich als Tastatur oder Fernbedienung koppelt.',
    steps: 'Schritte',
    switchOn: 'Versetzen Sie die Taste in den Kopplungsmodus.',
    connect: 'Verbinden Sie sie in den Bluetooth-Einstellungen.',
    comeBack: 'Kehren Sie zurück und testen Sie die Taste.',
    enterKeyTitle: 'Die Taste muss Enter senden',
    enterKeyMessage:
      'Ein iPhone gibt Lautstärke- und Medientasten nicht an Apps weiter. Probieren Sie bei zwei Tasten die „Android“-Taste.',
    test: 'Taste testen',
    waitingTitle: 'Drücken Sie jetzt die Taste',
    waitingMessage: 'Kerbline merkt sich ihr Signal.',
    pairedTitle: 'Taste gekoppelt',
    pairedMessage:
      'Während der Aufnahme markiert ein Druck einen Schaden. Sonst öffnet er einen neuen Auftrag.',
    timeoutTitle: 'Kein Tastendruck erkannt',
    timeoutMessage:
      'Prüfen Sie, ob die Taste eingeschaltet und in den Bluetooth-Einstellungen verbunden ist.',
    showSteps: 'Schritte anzeigen',
    done: 'Fertig',
  },
  mark: {
    action: 'Schaden markieren',
    title: 'Markierter Schaden',
    titleOnRoad: 'Schaden: {{roadName}}',
    saved: 'Schaden markiert',
    needsPlacement: 'Ohne GPS markiert. Ort später setzen.',
    failed: 'Nicht gespeichert: Speicher voll',
    noVoiceNote: 'Keine Sprachnotiz: Mikrofon nicht verfügbar.',
  },
  note: {
    record: 'Sprachnotiz aufnehmen',
    stop: 'Sprachnotiz beenden',
    live: 'Jetzt sprechen',
    audio: 'Aufnahme läuft',
    liveHint: 'Beschreiben Sie den Schaden.',
    audioHint: 'Wird am Auftrag gespeichert.',
    timeLeft: 'Verbleibende Zeit',
    pending: 'Transkription steht aus',
    automatic: 'Automatisch transkribiert',
    none: 'Sprachnotiz angehängt',
    details: {
      pending: '{{duration}} · sobald Sie online sind',
      automatic: '{{duration}} · zum Prüfen anhören',
      none: '{{duration}} · kein Text, bitte anhören',
    },
    play: 'Sprachnotiz abspielen',
    stopPlayback: 'Wiedergabe beenden',
    playFailed:
      'Die Sprachnotiz lässt sich gerade nicht abspielen. Prüfen Sie Ihre Verbindung.',
    remove: 'Sprachnotiz entfernen',
  },
  problems: {
    microphoneDenied: {
      title: 'Mikrofon ist aus',
      message: 'Erlauben Sie es, um zu diktieren. Tippen geht weiterhin.',
    },
    hasAudio: {
      title: 'Der Auftrag hat schon eine Aufnahme',
      message:
        'Live-Transkription ist gerade nicht möglich. Tippen Sie, oder entfernen Sie die Aufnahme für eine neue.',
    },
    failed: {
      title: 'Die Sprachnotiz ist fehlgeschlagen',
      message:
        'Vielleicht nutzt eine andere App das Mikrofon, oder der Speicher ist voll. Versuchen Sie es erneut oder tippen Sie.',
    },
  },
  review: {
    banner_one: '{{count}} Schaden markiert',
    banner_other: '{{count}} Schäden markiert',
    bannerMessage: 'Ergänzen Sie jetzt die Details.',
    open: 'Prüfen',
    title: 'Markierte Schäden',
    hint: 'Diese Aufträge sind bereits gespeichert. Öffnen Sie einen, um Details zu ergänzen.',
    empty: 'Nichts mehr zu prüfen',
    finish: 'Prüfung abschließen',
  },
};
