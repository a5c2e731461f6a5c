import { useTranslation } from 'react-i18next';

import { MediaTile } from '../../components/media/MediaTile';
import { useMedia } from '../../hooks/useMedia';
import { useOpenMediaViewer } from '../../hooks/useOpenMediaViewer';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import type { ScreenProps } from '../../navigation/routes';
import { CameraCapture } from './CameraCapture';

/** Adds photos or videos to an open visit, any number in a row. */
export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const { target, mode } = route.params;
  const { t } = useTranslation(['media', 'domain']);
  const { addMedia } = useVisitEditor(target.visitId);
  const items = useMedia(target).items?.filter(({ kind }) => kind === mode) ?? [];
  const openViewer = useOpenMediaViewer(items, target.visitId);
  const lastItem = items.at(-1);

  return (
    <CameraCapture
      mode={mode}
      title={t(`domain:mediaKind.${mode}`)}
      subtitle={t(`count.${mode}`, { count: items.length })}
      thumbnail={
        lastItem && <MediaTile item={lastItem} index={items.length - 1} onPress={openViewer} />
      }
      onCapture={(file) => addMedia(file, target.questionId)}
    />
  );
}
