import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const NATIVE_CONTROLS = 'button, input, textarea, a[href]';
/** A screen reader does not reach the descendants of these elements. */
const DECORATIONS = '[aria-hidden="true"], [role="img"]';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the HTML of each visible control that lacks a role or an accessible name. */
export function listUnlabelledControls(page: Page): Promise<string[]> {
  // React Native for Web gives every enabled pressable a tabindex of 0.
  const controls = page.locator(`[tabindex="0"], ${NATIVE_CONTROLS}`).filter({ visible: true });
  return controls.evaluateAll(
    (elements, { nativeControls, decorations }) =>
      elements
        .filter((element) => !element.parentElement?.closest(decorations))
        .filter((element) => {
          const hasRole = element.matches(`[role], ${nativeControls}`);
          const hasName = Boolean(element.ariaLabel ?? element.textContent);
          return !hasRole || !hasName;
        })
        .map((element) => element.outerHTML),
    { nativeControls: NATIVE_CONTROLS, decorations: DECORATIONS },
  );
}
