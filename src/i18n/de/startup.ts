import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  title: 'Kerbline konnte nicht starten',
  message:
    'Es wurde nichts gelöscht. Versuchen Sie es erneut oder starten Sie das Telefon neu. Installieren Sie die App nicht neu: Noch nicht hochgeladene Bilder gingen dabei verloren.',
  details: 'Für Ihren Admin',
  retry: 'Erneut versuchen',
};
