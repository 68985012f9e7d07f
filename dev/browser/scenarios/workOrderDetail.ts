import { buildAttachmentKey, MAX_DESCRIPTION_LENGTH } from '@kerbline/contract';
import type { Scenario } from '../scenario';
import { openOrder } from '../workOrderActions';

const LONGEST_TITLE =
  'Fahrbahnübergangskonstruktion at the northern abutment has come loose once again';
const LONGEST_DESCRIPTION = ''.padEnd(
  MAX_DESCRIPTION_LENGTH,
  'The joint bangs under every lorry, and two of the anchor bolts have sheared off. ',
);

export const scenarios: Scenario[] = [
  {
    name: 'finish',
    async run(context) {
      const { capture, control, fill, scrollTo, tap, waitForText } = context;
      await openOrder(context);
      await waitForText('Assigned to you');
      await capture('open', ['small', 'largeText']);

      await control(phone => phone.setConnection('cellular'));
      await tap('Mark Done');
      await fill('Completion note', 'Cut square, filled and sealed.');
      await tap('Choose from library');
      await waitForText('Remove photo 1');
      await capture('mark-done', ['small', 'largeText']);
      await tap('Mark Done');
      await scrollTo('Work completed');
      await capture('done');
      await scrollTo('History');
      await capture('history', ['small', 'largeText']);

      await tap('Back');
      await waitForText('1 order not sent');
      await capture('unsent', ['small', 'largeText']);
      await tap('Send now');
      await waitForText(/^Attachments will follow/);
      await capture('unsent-photo');
    },
  },
  {
    name: 'long-text',
    member: 'admin',
    expectedConsoleMessages: [/status of 404.*getPreviewUrl/],
    async run(context) {
      const { capture, scrollTo, tap, waitForText } = context;
      await openOrder(context, {
        title: LONGEST_TITLE,
        description: LONGEST_DESCRIPTION,
        needsPlacement: true,
        photoKeys: [],
        captureRef: { inspectionId: 'not-uploaded', seq: 0 },
      });
      await waitForText(/^The survey image is not anonymized/);
      await capture('long-text', ['small', 'largeText']);
      await scrollTo('Delete work order');
      await tap('Delete work order');
      await waitForText('Delete this work order?');
      await capture('delete');
      await tap('Cancel');

      await tap('Edit');
      await waitForText('80 of 80');
      await capture('long-text-editor', ['small']);
      await tap('Back');
      await waitForText('Mark Done');
      await tap('Back');
      await capture('long-text-row', ['small', 'largeText']);
    },
  },
  {
    name: 'attachments',
    expectedConsoleMessages: [/status of 404.*getPreviewUrl/],
    async run(context) {
      const { orgId, userId } = context.organisation.members.worker;
      await openOrder(context, {
        description: 'deep pothole in the bus lane',
        photoKeys: [buildAttachmentKey(orgId, userId, 'unsent.jpg')],
        voiceNote: {
          key: buildAttachmentKey(orgId, userId, 'note.wav'),
          language: 'en-GB',
          durationMs: 6000,
          transcription: 'automatic',
        },
      });
      await context.waitForText('Not uploaded yet');
      await context.capture('transcript-and-unsent-photo');
    },
  },
  {
    name: 'conflict',
    async run(context) {
      const { capture, control, fill, tap, waitForText } = context;
      const editRemotely = await openOrder(context);
      await control(phone => phone.setConnection('cellular'));
      await tap('Start work');
      await tap('Edit');
      await tap('Medium');
      await fill('Description', LONGEST_DESCRIPTION);
      await tap('Save');
      await waitForText('Send now');
      await editRemotely({ priority: 'urgent' });
      await control(phone => phone.setConnection('wifi'));
      await waitForText(/^Amira Haddad saved it/);
      await capture('conflict', ['small', 'largeText']);
      await tap('Close');
      await capture('conflict-postponed');

      await editRemotely({ deletedAt: Date.now() });
      await waitForText(/saves your version as a new order/);
      await capture('conflict-deleted');
      await tap('Keep server');
      await waitForText('This order is no longer here');
      await capture('missing');
    },
  },
  {
    name: 'conflict-other-field',
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      const editRemotely = await openOrder(context);
      await control(phone => phone.setConnection('cellular'));
      await tap('Start work');
      await editRemotely({ priority: 'low' });
      await control(phone => phone.setConnection('wifi'));
      await waitForText('Keep mine');
      await waitForText('Priority changed from High to Low');
      await capture('conflict-other-field');
    },
  },
  {
    name: 'refusal',
    expectedConsoleMessages: [/status of 404.*updateWorkOrder/],
    async run(context) {
      const { admin, capture, organisation, tap, waitForText } = context;
      await openOrder(context);
      await admin.firestore.doc(`workOrders/${organisation.id}-order`).delete();
      await tap('Start work');
      await waitForText('Your change was not accepted');
      await capture('refusal', ['small']);
      await tap('Discard');
      await waitForText('Discard your change?');
      await capture('refusal-discard', ['largeText']);
      await tap('Cancel');
      await tap('Back');
      await waitForText('1 order needs your decision');
      await capture('refusal-row');
    },
  },
];
