import { useTranslation } from 'react-i18next';

import { useCensusDraftEditor } from '../../hooks/useCensusDraft';
import type { ScreenProps } from '../../navigation/routes';
import { CameraCapture } from './CameraCapture';

/** Takes one photo and stores it in the draft of the New outlet form. */
export function FacadeCameraScreen({ navigation }: ScreenProps<'FacadeCamera'>) {
  const { t } = useTranslation('media');
  const { setFacadePhoto } = useCensusDraftEditor();

  return (
    <CameraCapture
      mode="photo"
      title={t('facade.title')}
      subtitle={t('facade.hint')}
      onCapture={async (file) => {
        await setFacadePhoto(file);
        navigation.goBack();
      }}
    />
  );
}
