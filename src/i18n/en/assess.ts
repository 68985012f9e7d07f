export const assess = {
  start: 'Start',
  startFailed:
    'The inspection could not be saved on this phone. Free up space and try again.',
  nameLabel: 'Inspection name (optional)',
  shortNameLabel: 'Name (optional)',
  preview: {
    permissionTitle: 'Camera and location',
    permissionMessage: 'Kerbline asks for both when you tap Start.',
    allow: 'Allow now',
    errorTitle: 'The camera is not available',
    errorMessage: 'Close other apps that use it.',
  },
  gps: {
    accuracy: '±{{distance}}',
    accuracyLabel: 'GPS accuracy {{distance}}',
    weak: 'Weak GPS ±{{distance}}',
    searching: 'Finding GPS',
  },
  checklist: {
    title: 'Mount checklist',
    range: 'Room for {{distance}}',
    horizon: 'Horizon level',
    tilted: 'Tilted {{degrees}}°',
    aim: 'Aim at road',
    lens: 'Lens clean',
    confirm: 'Confirm',
    charger: 'Charger connected',
    plugIn: 'Plug in',
    done: '{{item}}: yes',
  },
  blockers: {
    cameraPermission: {
      title: 'Camera access is off',
      message:
        'Kerbline needs the camera to photograph the road. Allow it in Settings.',
    },
    locationPermission: {
      title: 'Location access is off',
      message:
        'Kerbline needs your location to measure the distance and place each image. Allow it in Settings.',
    },
    approximateLocation: {
      title: 'Precise location is off',
      message:
        'An approximate location cannot place an image on a road. Turn on precise location in Settings.',
    },
    locationOff: {
      title: 'Location is turned off',
      message:
        'Kerbline measures the distance by GPS. Turn on location for this phone in Settings.',
    },
    storageFull: {
      title: 'This phone is full',
      message:
        'Recording needs more than 500 MB of free space. Delete the local copies of uploaded inspections.',
    },
    batteryEmpty: {
      title: 'The battery is almost empty',
      message: 'Connect the charger to start recording.',
    },
  },
  freeUpSpace: 'Free up space',
  lowStorage: 'Storage is low',
  lowStorageAt: 'Storage is low: room for {{distance}}',
  chargerDisconnected: 'Charger not connected',
  chargerDisconnectedAt: 'Charger not connected: battery {{level}}',
  interrupted: {
    title: 'Recording was interrupted',
    saved_one: '{{name}}: {{distance}} and {{count, number}} image are safe.',
    saved_other:
      '{{name}}: {{distance}} and {{count, number}} images are safe.',
    finish: 'Finish',
  },
  recording: 'Recording',
  states: {
    starting: {
      title: 'Starting',
      message: 'Preparing camera and GPS.',
    },
    paused: {
      title: 'Paused',
      message: 'The camera is off.',
    },
    interrupted: {
      title: 'Paused',
      message: 'Recording goes on when you return to Kerbline.',
    },
    waitingForGps: {
      title: 'Waiting for GPS',
      message: 'Recording resumes by itself.',
    },
    tooFast: {
      title: 'Too fast',
      message: 'The camera keeps up below {{speed}}.',
    },
    cameraStopped: {
      title: 'Camera stopped',
      message: 'Restarting. Your images are safe.',
    },
    stopping: { title: 'Saving', message: 'The last image is being saved.' },
  },
  figures: {
    distance: 'Distance',
    speed: 'Speed',
    images: 'Images',
    time: 'Time',
    free: 'Free',
    unknown: '–',
  },
  miniMap: 'Map of the route driven nearby',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  confirmStop: {
    title: 'Stop recording?',
    message: 'The inspection is saved and queued for upload.',
    stop: 'Stop and save',
    cancel: 'Keep recording',
  },
  outcomes: {
    empty: {
      title: 'Nothing was recorded',
      message:
        'No image was saved, so nothing is queued. Kerbline takes images while you drive.',
    },
    unfinished: {
      title: 'The inspection is not finished',
      message:
        'This phone could not save. Your images are safe. Free up space, then tap Finish.',
    },
    storageFull: {
      title: 'Stopped: this phone is full',
      message:
        'Less than 500 MB is free. Your images are safe and queued. Upload them, then delete the local copy.',
    },
    batteryEmpty: {
      title: 'Stopped: the battery is almost empty',
      message:
        'Your images are safe and queued. Connect the charger before you start again.',
    },
    writeFailed: {
      title: 'Stopped: images could not be saved',
      message:
        'The earlier images are safe and queued. Check the free space, then start again.',
    },
    imageLimit: {
      title: 'Stopped: this inspection is full',
      message:
        'Your images are safe and queued. Start a new inspection to go on.',
    },
  },
};
