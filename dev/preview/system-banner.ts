import type { LocalNotification } from '@/adapters/notifier'

const BANNER_DURATION_MS = 8000
const BANNER_STYLE = `position: fixed; top: 8px; inset-inline: 8px; z-index: 10000; display: grid; gap: 2px;
  padding: 12px 16px; border: 0; border-radius: 20px; background: #303338; color: #fff; cursor: pointer;
  font: 14px Roboto, system-ui, sans-serif; text-align: start; box-shadow: 0 4px 16px #0006`

function createTextElement(tagName: 'small' | 'strong' | 'span', text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text })
}

/** Imitates the banner that the phone draws for a notification. */
export function showSystemBanner({ accountLabel, title, body }: LocalNotification, onPress: () => void): void {
  const banner = document.createElement('button')
  banner.style.cssText = BANNER_STYLE
  banner.append(
    createTextElement('small', `Shopbell · ${accountLabel}`),
    createTextElement('strong', title),
    createTextElement('span', body)
  )
  banner.addEventListener('click', () => {
    banner.remove()
    onPress()
  })
  document.body.append(banner)
  setTimeout(() => banner.remove(), BANNER_DURATION_MS)
}
