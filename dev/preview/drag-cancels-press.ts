// On a phone, a gesture cancels the press under it. A browser sends a click after a mouse drag too.

const MAX_PRESS_DISTANCE_PX = 14

let pressStart: PointerEvent | null = null
let isDragging = false

function startPress(event: PointerEvent): void {
  pressStart = event
  isDragging = false
}

function detectDrag({ x, y }: PointerEvent): void {
  if (pressStart && Math.hypot(x - pressStart.x, y - pressStart.y) > MAX_PRESS_DISTANCE_PX) isDragging = true
}

function cancelClickAfterDrag(event: MouseEvent): void {
  const isKeyboardClick = event.detail === 0
  if (isDragging && !isKeyboardClick) event.stopPropagation()
}

window.addEventListener('pointerdown', startPress, { capture: true })
window.addEventListener('pointermove', detectDrag, { capture: true })
window.addEventListener('click', cancelClickAfterDrag, { capture: true })
