import type { results as english } from '../en/results';

export const results: typeof english = {
  inspection: 'Befahrung',
  grades: {
    veryGood: 'Sehr gut',
    good: 'Gut',
    fair: 'Mittel',
    poor: 'Schlecht',
    veryPoor: 'Sehr schlecht',
    notRated: 'Nicht bewertet',
  },
  gradeWithName: '{{grade}} {{name}}',
  stretch: '{{unit}} {{start}} bis {{end}}',
  classes: {
    longitudinal_crack: 'Längsriss',
    transverse_crack: 'Querriss',
    alligator_crack: 'Netzrisse',
    sealed_crack: 'Vergossener Riss',
    longitudinal_joint: 'Längsnaht',
    transverse_joint: 'Quernaht',
    pothole: 'Schlagloch',
    surface_breakup: 'Ausbruch',
    edge_break: 'Kantenabbruch',
    patch: 'Flickstelle',
    faded_lane_line: 'Verblasste Linie',
    faded_crosswalk: 'Verblasster Überweg',
    faded_stop_line: 'Verblasste Haltlinie',
    faded_symbol: 'Verblasstes Symbol',
    manhole_cover: 'Schachtdeckel',
  },
  map: {
    label: 'Karte der Befahrung',
    legend: 'Legende: Die Noten reichen von 1, sehr gut, bis 5, sehr schlecht',
    showAll: 'Ganze Strecke zeigen',
    start: 'Beginn der Befahrung',
    end: 'Ende der Befahrung',
    selectedImage: 'Ort dieses Bildes',
  },
  load: {
    offline: 'Sie sind offline',
    inspectionOffline:
      'Diese Befahrung öffnet sich, sobald Sie verbunden sind.',
    inspectionFailed: 'Die Befahrung wurde nicht geladen',
    networkOffline:
      'Die Befahrungen Ihres Teams laden, sobald Sie verbunden sind.',
    networkFailed: 'Die Befahrungen wurden nicht geladen',
    gradesOffline: 'Einzelnoten und Bilder laden, sobald Sie verbunden sind.',
    gradesFailed: 'Die Einzelnoten wurden nicht geladen',
    ratingsOffline:
      'Die Schäden an dieser Stelle laden, sobald Sie verbunden sind.',
    ratingsFailed: 'Die Schäden wurden nicht geladen',
    failedMessage: 'Der Server hat nicht geantwortet. Nichts ist verloren.',
    missing: {
      title: 'Befahrung nicht gefunden',
      message: 'Sie ist nicht mehr auf dem Server.',
    },
  },
  summary: {
    title: 'Straßenzustand',
    distance: 'Strecke',
    images: 'Bilder',
    coverage: 'Erfasst',
    damage: 'Schäden',
    worstSegments: 'Schlechteste Abschnitte',
    tapHint: 'Oder auf die Strecke tippen',
    noWorstSegments: 'Kein bewerteter Abschnitt ist schlechter als gut.',
    defectCount_one: '{{count}} Schaden',
    defectCount_other: '{{count}} Schäden',
    browse: 'Bilder von Anfang an ansehen',
    byGrade: 'Strecke nach Note',
    byClass: 'Gefundene Schäden',
    notRatedHint:
      'Abschnitte mit dunklen, unscharfen oder fehlenden Bildern werden nicht bewertet.',
  },
  pending: {
    sending: {
      title: 'Noch nicht bewertet',
      message:
        'Die Bilder sind auf diesem Telefon gesichert. Die Noten erscheinen hier nach dem Upload.',
    },
    analyzing: {
      title: 'Auswertung läuft',
      message:
        'Gesichter und Kennzeichen werden verdeckt und die Schäden bewertet. Die Noten erscheinen von selbst.',
    },
    uploadFailed: {
      title: 'Upload abgebrochen',
      message: 'Die Bilder sind auf diesem Telefon gesichert.',
    },
    analysisFailed: {
      title: 'Auswertung abgebrochen',
      message: 'Die Bilder sind auf dem Server gesichert.',
    },
  },
  viewer: {
    imagePosition: 'Bild {{index}} von {{count}}',
    previous: 'Vorheriges Bild',
    next: 'Nächstes Bild',
    enlarge: 'Bild vergrößern',
    image: 'Straßenbild mit verdeckten Gesichtern und Kennzeichen',
    showBoxes: 'Schadensrahmen einblenden',
    hideBoxes: 'Schadensrahmen ausblenden',
    possible: '{{name}} (möglich)',
    severity: 'Schwere {{severity}} von 5',
    notGraded: 'Nicht in der Note',
    confidence: '{{percent}} sicher',
    orderStatus: 'Auftrag: {{status}}',
    noDamage: 'Kein Schaden in diesem Bild gefunden',
    notRated: 'Zu wenige klare Bilder für eine Note',
    createOrder: 'Auftrag anlegen',
    openOrder: 'Auftrag öffnen',
    unclassifiedDamage: 'Straßenschaden',
    orderTitle: '{{damage}}, {{roadName}}',
  },
  preview: {
    loading: 'Bild wird geladen',
    offline: {
      title: 'Sie sind offline',
      message: 'Das Bild lädt, sobald Sie verbunden sind.',
    },
    failed: {
      title: 'Das Bild wurde nicht geladen',
      message: 'Prüfen Sie Ihre Verbindung.',
    },
    expired: {
      title: 'Der Link zum Bild ist abgelaufen',
      message: 'Das Bild liegt sicher auf dem Server.',
    },
    removed: {
      title: 'Kein Bild verfügbar',
      message: 'Es wurde zurückgezogen oder ließ sich nicht anonymisieren.',
    },
    notTaken: {
      title: 'Kein Bild von diesem Abschnitt',
      message: 'Die Kamera hat auf diesen Metern keines aufgenommen.',
    },
  },
  report: {
    action: 'Gesicht oder Kennzeichen melden',
    title: 'Dieses Bild zurückziehen?',
    message:
      'Ziehen Sie das Bild zurück, wenn ein Gesicht oder Kennzeichen erkennbar ist. Es wird für alle gelöscht, auch in Aufträgen, und lässt sich nicht wiederherstellen. Die Noten bleiben.',
    confirm: 'Bild zurückziehen',
    done: 'Das Bild wurde für alle gelöscht',
    failedTitle: 'Das Bild wurde nicht zurückgezogen',
    failedMessage:
      'Ihr Team kann es noch sehen. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  network: {
    viewMode: 'Ansicht',
    label: 'Karte der Befahrungen Ihrer Organisation',
    showAll: 'Alle Befahrungen zeigen',
    open: '{{name}} öffnen',
    tapHint: 'Neueste oben. Straße antippen für Details.',
    zoomHint: 'Für alle Straßen hineinzoomen',
    offlineHint: 'Offline. Letzter geladener Stand.',
    failedHint: 'Die Karte wurde nicht aktualisiert',
    loadOlder: 'Ältere laden',
    empty: {
      title: 'Noch keine Straße befahren',
      message: 'Jede Fahrt Ihres Teams erscheint auf dieser Karte.',
    },
  },
  export: {
    action: 'Exportieren',
    segmentsTitle: 'Abschnitte exportieren',
    segmentCount_one: '{{count, number}} Abschnitt',
    segmentCount_other: '{{count, number}} Abschnitte',
    ordersTitle: 'Aufträge exportieren',
    orderCount_one: '{{count, number}} Auftrag aus dieser Liste',
    orderCount_other: '{{count, number}} Aufträge aus dieser Liste',
    geojson: 'Für QGIS, ArcGIS und andere Kartenprogramme',
    csv: 'Für Excel und andere Tabellenprogramme',
    failed:
      'Der Export ist fehlgeschlagen. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
};
