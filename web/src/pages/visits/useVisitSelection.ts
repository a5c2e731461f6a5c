import { useHotkeys } from '@mantine/hooks';
import type { Visit } from '@shelfroute/core/records/visit';
import { type KeyboardEvent, useEffect } from 'react';

import { useUrlParameters } from '../../hooks/useUrlParameters';

const OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Keeps the open visit in the `visit` URL parameter and moves it with the keyboard. */
export function useVisitSelection(visits: readonly Visit[]) {
  const [{ visit: selectedId }, setParameters] = useUrlParameters();
  const selectVisit = (visitId: string) => setParameters({ visit: visitId });
  const selectedIndex = visits.findIndex(({ id }) => id === selectedId);

  // The default is written to the URL, so that a visit that arrives later cannot replace it.
  const defaultId = selectedId ? undefined : visits[0]?.id;
  useEffect(() => {
    if (defaultId) setParameters({ visit: defaultId });
  }, [defaultId, setParameters]);

  function moveSelection(offset: number) {
    const visit = selectedIndex < 0 ? visits[0] : visits[selectedIndex + offset];
    if (visit) selectVisit(visit.id);
  }

  const createHotkeyHandler = (offset: number) => () => {
    if (!document.querySelector('[aria-modal="true"]')) moveSelection(offset);
  };
  // Physical keys work in the Russian layout too.
  useHotkeys([
    ['KeyJ', createHotkeyHandler(1), { usePhysicalKeys: true }],
    ['KeyK', createHotkeyHandler(-1), { usePhysicalKeys: true }],
  ]);

  function handleListKey(event: KeyboardEvent) {
    const offset = OFFSETS_BY_KEY[event.key];
    if (!offset) return;
    event.preventDefault();
    moveSelection(offset);
  }

  /** Leaves the selection as it is when no other listed visit awaits review. */
  function selectNextToReview() {
    if (selectedIndex < 0) return;
    const nextVisit = [...visits.slice(selectedIndex + 1), ...visits.slice(0, selectedIndex)].find(
      ({ review_status }) => review_status === 'submitted',
    );
    if (nextVisit) selectVisit(nextVisit.id);
  }

  /** If the open visit is one of `visitIds`, opens the first listed visit that is not. */
  function selectOtherVisit(visitIds: readonly string[]) {
    const otherVisit = visits.find(({ id }) => !visitIds.includes(id));
    if (selectedId && visitIds.includes(selectedId) && otherVisit) selectVisit(otherVisit.id);
  }

  return { selectedId, selectVisit, selectNextToReview, selectOtherVisit, handleListKey };
}
