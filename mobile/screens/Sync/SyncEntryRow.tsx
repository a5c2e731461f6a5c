import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Label } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { spacing, type Tone } from '../../constants/theme';
import type { SyncEntry } from '../../database/syncGroups';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsOnline } from '../../hooks/useSync';
import { useAppSelector } from '../../store/hooks';
import { RetryCountdown } from './RetryCountdown';

type DisplayState = SyncEntry['state'] | 'sending' | 'dismissed';

const TONES: Record<DisplayState, Tone> = {
  sent: 'success',
  sending: 'primary',
  pending: 'muted',
  failed: 'error',
  dismissed: 'muted',
};
const ICONS = {
  visit: 'clipboard-check-outline',
  outlet: 'storefront-outline',
  media: 'file-outline',
  photo: 'image-outline',
  video: 'video-outline',
  audio: 'microphone-outline',
} satisfies Record<string, IconName>;

function EntryDetail({ entry, state }: { entry: SyncEntry; state: DisplayState }) {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const { last_error, next_attempt_at, sent_at } = entry;

  if (sent_at !== null)
    return <Text color="muted">{t('entry.sentAt', { time: formatTime(sent_at) })}</Text>;
  if (state === 'sending') return <Text color="muted">{t('entry.sending')}</Text>;
  if (entry.is_blocked && entry.state === 'pending')
    return <Text color="muted">{t('entry.blocked')}</Text>;
  if (state === 'pending' && !isOnline)
    return <Text color="muted">{t('entry.waitingForNetwork')}</Text>;
  if (!last_error) return <Text color="muted">{t('entry.queued')}</Text>;
  return (
    <>
      <Text color="muted">{t(`reason.${getReason(last_error)}`)}</Text>
      {next_attempt_at !== null && <RetryCountdown nextAttemptAt={next_attempt_at} />}
    </>
  );
}

function getReason(errorCode: NonNullable<SyncEntry['last_error']>) {
  switch (errorCode) {
    case 'forbidden':
    case 'file_missing':
    case 'unreachable':
    case 'timeout':
    case 'upload_failed':
      return errorCode;
    default:
      return 'other';
  }
}

function getDisplayState({ state, is_dismissed }: SyncEntry, isInFlight: boolean): DisplayState {
  if (state === 'sent') return state;
  if (isInFlight) return 'sending';
  return is_dismissed ? 'dismissed' : state;
}

export function SyncEntryRow({ entry, outletName }: { entry: SyncEntry; outletName: string }) {
  const { t } = useTranslation(['sync', 'domain']);
  const { formatFileSize } = useFormatters();
  const isNarrow = useIsNarrow();
  const fraction = useAppSelector((state) => state.transfer.progressByItemId[entry.id]);
  const state = getDisplayState(entry, fraction !== undefined);
  const uploadFraction = state === 'sending' && entry.entity === 'media' ? fraction : undefined;

  function getTitle(): string {
    if (entry.media_kind)
      return `${t(`domain:mediaKind.${entry.media_kind}`)} · ${formatFileSize(entry.size_bytes ?? 0)}`;
    if (entry.entity === 'outlet') return outletName;
    return t(entry.is_visit_open ? 'entry.visitStart' : 'entry.visitReport');
  }

  const stateText =
    uploadFraction === undefined ? t(`state.${state}`) : `${Math.round(uploadFraction * 100)}%`;
  const label = <Label text={stateText} tone={TONES[state]} />;
  return (
    <ListRow
      title={getTitle()}
      icon={ICONS[entry.media_kind ?? entry.entity]}
      tone={TONES[state]}
      trailing={!isNarrow && label}
      titleTrailing={isNarrow && label}
    >
      {uploadFraction === undefined ? (
        <EntryDetail entry={entry} state={state} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar fraction={uploadFraction} label={t('entry.sending')} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.sm },
});
