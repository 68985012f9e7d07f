export const uploads = {
  images_one: '{{count, number}}\u00a0image',
  images_other: '{{count, number}}\u00a0images',
  progress_one: '{{sent}} of {{total}} image, {{percent}}',
  progress_other: '{{sent}} of {{total}} images, {{percent}}',
  progressLabel: 'Upload progress',
  inspectionProgressLabel: 'Upload of {{name}}',
  timeLeft: '{{duration}} left',
  retrying: 'No answer from the server. Trying again.',
  confirming: 'Finishing',
  gate: {
    open: 'Uploading',
    signInRequired: 'Sign in to continue',
    background: 'Open app to continue',
    waitingForWifi: 'Waiting for Wi-Fi',
    offline: 'Waiting for a connection',
    meteredWifi: 'This Wi-Fi may cost money',
    meteredWifiDeclined: 'Waiting for Wi-Fi',
  },
  metered: {
    question: 'It looks like a hotspot. Send {{size}} over it?',
    send: 'Send now',
    wait: 'Wait',
  },
  unnamed: 'Inspection',
  statuses: {
    recording: 'Interrupted',
    queued: 'Queued',
    uploading: 'Uploading',
    paused: 'Paused',
    uploaded: 'Uploaded',
    processing: 'Processing',
    analyzed: 'Analyzed',
    failed: 'Failed',
  },
  grade: 'Grade {{grade}}',
  notRated: 'Not rated',
  coverage: 'Coverage {{percent}}',
  notes: {
    interrupted: 'Resume or finish it in Assess.',
    analyzing: 'The images are being anonymized and rated.',
    analysisFailed: 'The analysis did not finish. Your upload is safe.',
    exhausted_one:
      '{{count, number}} image did not upload. It is safe on this phone.',
    exhausted_other:
      '{{count, number}} images did not upload. They are safe on this phone.',
    unconfirmed:
      'The upload was not confirmed. The images are safe on this phone.',
    refused:
      'The server refused the upload. The images are safe on this phone. If Retry fails, tell your administrator.',
    damaged:
      'Some positions could not be read. The images stay on this phone. Retry sends those with a position.',
    lost_one:
      '{{count, number}} image was missing or damaged on the phone and was left out.',
    lost_other:
      '{{count, number}} images were missing or damaged on the phone and were left out.',
  },
  menu: {
    label: 'Options for {{name}}',
    open: 'Show on map',
    retry: 'Retry',
    deleteLocalCopy: 'Delete local copy',
    onPhone: '{{size}} on this phone',
    notOnPhone: 'No local copy',
  },
  deleted: '{{size}} freed. The inspection stays on the server.',
  deleteFailed: 'The local copy could not be deleted. Try again.',
  retryFailed:
    'The server could not be reached. Try again when you are online.',
  empty: {
    title: 'No inspections yet – start one from Assess',
    action: 'Go to Assess',
  },
};
