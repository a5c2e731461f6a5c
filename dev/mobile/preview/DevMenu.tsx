import { callFunction } from '@shelfroute/client/callFunction';
import { signInWithCode } from '@shelfroute/client/signIn';
import { requestCodeContract } from '@shelfroute/core/callables/auth';
import { offsetCoordinates } from '@shelfroute/core/geo';
import { colors } from '@shelfroute/core/theme';
import type { FirebaseClients } from '@shelfroute/mobile/types/dataDependencies';
import { type CSSProperties, useState } from 'react';

import { fetchSignInCode } from '../../inbox/client';
import { TEST_LOGINS } from '../../testLogins';
import { INBOX_URL } from '../emulatorClients';
import { MenuSelect } from './MenuSelect';
import { DEFAULT_POSITION, emitBarcode, updatePreviewState, usePreviewState } from './previewState';
import type { PreviewPosition } from './types';

const POSITIONS: Record<string, PreviewPosition | null> = {
  'town centre': DEFAULT_POSITION,
  '450 m north': { ...DEFAULT_POSITION, ...offsetCoordinates(DEFAULT_POSITION, 450, 0) },
  'low accuracy': { ...DEFAULT_POSITION, accuracyM: 250 },
  mocked: { ...DEFAULT_POSITION, isMocked: true },
  'no signal': null,
};
const PERMISSION_NAMES = ['location', 'camera', 'microphone'] as const;
const PERMISSION_STATES = ['granted', 'denied', 'undetermined'] as const;

async function signInAs(firebase: FirebaseClients, email: string): Promise<void> {
  await callFunction(firebase.functions, requestCodeContract, { email });
  await signInWithCode(firebase, { email, code: await fetchSignInCode(INBOX_URL, email) });
}

export function DevMenu({ firebase }: { firebase: FirebaseClients }) {
  const state = usePreviewState();
  const [barcode, setBarcode] = useState('4601234567890');
  if (!state.isMenuVisible) return null;

  return (
    <details style={styles.menu}>
      <summary style={styles.handle}>dev</summary>
      <div style={styles.panel}>
        <MenuSelect
          label="Sign in as"
          options={TEST_LOGINS.map(({ email }) => email)}
          value={undefined}
          onChange={(email) => void signInAs(firebase, email).catch(alert)}
        />
        <MenuSelect
          label="Network"
          options={['online', 'offline']}
          value={state.isOffline ? 'offline' : 'online'}
          onChange={(network) => updatePreviewState({ isOffline: network === 'offline' })}
        />
        <MenuSelect
          label="Media store"
          options={['real', 'normal', 'slow', 'refuse']}
          value={state.mediaStore}
          onChange={(mediaStore) => updatePreviewState({ mediaStore })}
        />
        <MenuSelect
          label="Position"
          options={Object.keys(POSITIONS)}
          value={Object.keys(POSITIONS).find(
            (name) => JSON.stringify(POSITIONS[name]) === JSON.stringify(state.position),
          )}
          onChange={(name) => updatePreviewState({ position: POSITIONS[name] })}
        />
        <small>Double-click a map pin to move there.</small>
        {PERMISSION_NAMES.map((name) => (
          <MenuSelect
            key={name}
            label={`Allow ${name}`}
            options={
              name === 'location' ? [...PERMISSION_STATES, 'approximate'] : PERMISSION_STATES
            }
            value={state.permissions[name]}
            onChange={(permissionState) =>
              updatePreviewState({ permissions: { ...state.permissions, [name]: permissionState } })
            }
          />
        ))}
        <MenuSelect
          label="Biometrics"
          options={['accept', 'reject', 'unavailable']}
          value={state.biometrics}
          onChange={(biometrics) => updatePreviewState({ biometrics })}
        />
        <MenuSelect
          label="Maps key"
          options={['present', 'missing']}
          value={state.hasMap ? 'present' : 'missing'}
          onChange={(key) => updatePreviewState({ hasMap: key === 'present' })}
        />
        <div style={styles.row}>
          <input
            aria-label="Barcode to scan"
            value={barcode}
            onChange={({ target }) => setBarcode(target.value)}
          />
          <button onClick={() => emitBarcode(barcode)}>Scan</button>
        </div>
      </div>
    </details>
  );
}

const styles = {
  menu: { position: 'fixed', top: 0, right: 0, zIndex: 1, font: '13px sans-serif' },
  handle: {
    display: 'block',
    width: 'fit-content',
    marginLeft: 'auto',
    padding: '1px 8px',
    borderBottomLeftRadius: 8,
    background: colors.navy,
    color: colors.surface,
    fontSize: 10,
    opacity: 0.6,
    cursor: 'pointer',
  },
  panel: {
    display: 'grid',
    gap: 8,
    padding: 12,
    border: `1px solid ${colors.muted}`,
    borderRadius: 8,
    background: colors.surface,
  },
  row: { display: 'flex', justifyContent: 'space-between', gap: 8 },
} satisfies Record<string, CSSProperties>;
