import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { Skeleton } from '../../components/base/Skeleton';
import { EmptyState, ErrorState } from '../../components/base/States';
import { MediaTile } from '../../components/media/MediaTile';
import { PermissionBanner } from '../../components/media/PermissionBanner';
import { spacing } from '../../constants/theme';
import { useMedia } from '../../hooks/useMedia';
import { useMediaSummary } from '../../hooks/useMediaSummary';
import { useOpenMediaViewer } from '../../hooks/useOpenMediaViewer';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import { CaptureButtons } from './CaptureButtons';

const COLUMN_COUNT = 3;

export function MediaScreen({ navigation, route }: ScreenProps<'Media'>) {
  const { visitId } = route.params;
  const { t } = useTranslation(['media', 'common', 'domain']);
  const target = { visitId, questionId: null };
  const { items, error, refetch } = useMedia(target);
  const isRequired = useVisit(visitId).data?.visit.steps.includes('media');
  const openViewer = useOpenMediaViewer(items, visitId);

  const summary = useMediaSummary(items ?? []);
  const needsPhoto = isRequired && !items?.some(({ kind }) => kind === 'photo');

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!items) return <Skeleton rowCount={2} />;
    return <EmptyState icon="image-multiple-outline" title={t('empty')} message={t('emptyHint')} />;
  }

  const footer = (
    <>
      <CaptureButtons visitId={visitId} />
      {items?.length && !needsPhoto ? (
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          label={t('openCamera')}
          onPress={() => navigation.navigate('Camera', { target, mode: 'photo' })}
        />
      )}
    </>
  );

  const header = (
    <Header title={t('domain:step.media')} subtitle={needsPhoto ? t('required') : summary} />
  );
  const banners = (
    <>
      <PermissionBanner
        name="camera"
        message={t(needsPhoto ? 'permission.cameraRequired' : 'permission.cameraOptional')}
      />
      <PermissionBanner name="microphone" message={t('permission.microphoneOptional')} />
    </>
  );

  if (!items?.length) {
    return (
      <Screen header={header} footer={footer}>
        {banners}
        {renderEmptyList()}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FlashList
        data={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={<View style={styles.banners}>{banners}</View>}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <MediaTile item={item} index={index} onPress={openViewer} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  banners: { gap: spacing.sm, padding: spacing.xs },
  cell: { padding: spacing.xs },
});
