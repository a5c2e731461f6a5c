import { fetchRecord, getReference, requireRecord, runTransaction } from '../shared/collections';

/** Gives the facade photo the outlet's present region, whose managers review the outlet. */
export async function updateFacadePhoto(outletId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const outlet = await requireRecord('outlets', outletId, transaction);
    if (!outlet.facade_media_id) return;
    const photo = await fetchRecord('mediaItems', outlet.facade_media_id, transaction);
    // The phone chooses `facade_media_id`, so it may name any file.
    const isFacadePhoto = photo?.visit_id === null && photo.outlet_id === outletId;
    if (isFacadePhoto && photo.upload_state === 'done')
      transaction.update(getReference('mediaItems', photo.id), { region: outlet.region });
  });
}
