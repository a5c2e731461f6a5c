import { useTranslation } from 'react-i18next';

import { CameraCapture } from '../../components/camera/CameraCapture';
import type { ScreenProps } from '../../navigation/routes';

/** Takes one photo and returns it to the New outlet form. */
export function FacadeCameraScreen({ navigation }: ScreenProps<'FacadeCamera'>) {
  const { t } = useTranslation('media');

  return (
    <CameraCapture
      mode="photo"
      title={t('facade.title')}
      subtitle={t('facade.hint')}
      onCapture={async (facadePhoto) =>
        navigation.popTo('NewOutlet', { facadePhoto }, { merge: true })
      }
    />
  );
}
