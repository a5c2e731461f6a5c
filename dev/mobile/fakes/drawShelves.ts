const PACKAGE_COLORS = ['#D9534A', '#E98A4B', '#F0B43C', '#4C9F6B', '#3B7DBF', '#8A63B8'];
const SHELF_COUNT = 5;
const PACKAGES_PER_SHELF = 8;
const FACINGS_PER_PRODUCT = 2;
const EMPTY_SLOT_PROBABILITY = 0.1;

/** Returns a number from 0 to 1 that depends only on the arguments. */
function getNoise(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1;
}

/** Draws an endless shelf unit, starting `offset` packages from its left end. */
export function drawShelves(canvas: HTMLCanvasElement, offset: number): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const slotWidth = canvas.width / PACKAGES_PER_SHELF;
  const shelfHeight = canvas.height / SHELF_COUNT;

  function fillRoundRect(color: string, ...bounds: [number, number, number, number]) {
    if (!context) return;
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...bounds, slotWidth * 0.08);
    context.fill();
  }

  context.fillStyle = '#39424E';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (let row = 0; row < SHELF_COUNT; row += 1) {
    const boardY = (row + 0.9) * shelfHeight;
    context.fillStyle = '#C9D0D8';
    context.fillRect(0, boardY, canvas.width, shelfHeight * 0.1);
    for (let column = Math.floor(offset); column <= offset + PACKAGES_PER_SHELF; column += 1) {
      if (getNoise(column, row + SHELF_COUNT) < EMPTY_SLOT_PROBABILITY) continue;
      const noise = getNoise(Math.floor(column / FACINGS_PER_PRODUCT), row);
      const color = PACKAGE_COLORS[Math.floor(noise * PACKAGE_COLORS.length)] ?? '';
      const height = shelfHeight * (0.5 + ((noise * 7) % 0.28));
      const x = (column - offset + 0.07) * slotWidth;
      fillRoundRect(color, x, boardY - height, slotWidth * 0.86, height);
      fillRoundRect(
        '#FFFFFFB0',
        x + slotWidth * 0.15,
        boardY - height * 0.7,
        slotWidth * 0.56,
        height * 0.3,
      );
    }
  }
}
