import { create as createQrCode } from 'qrcode'
import type { ReactElement } from 'react'

const { modules } = createQrCode(JSON.stringify({ siteUrl: 'https://shop.example', pairingCode: 'PREVIEW' }))
const QR_CODE_SIZE = 180
const QR_CODE_PATH = Array.from(modules.data, (isDark, index) =>
  isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : ''
).join('')

/** A drawing of what the camera would see: a monitor that shows the site's QR code. */
export function ScannerScene({ isTorchOn }: { isTorchOn: boolean }): ReactElement {
  return (
    <svg aria-hidden className='absolute h-full w-full' style={{ filter: `brightness(${isTorchOn ? 1.25 : 1})` }}>
      <svg x='50%' y='45%' overflow='visible'>
        <g transform='rotate(-2.5)'>
          <rect x={-2000} y={-2000} width={4000} height={4000} fill='#57534A' />
          <rect x={-2000} y={200} width={4000} height={2000} fill='#4A382A' />
          <rect x={-330} y={-232} width={760} height={446} rx={14} fill='#17181B' />
          <rect x={-316} y={-218} width={732} height={418} fill='#EBEEF3' />
          <rect x={-316} y={-218} width={732} height={30} fill='#CBD1DB' />
          <rect x={-316} y={-188} width={160} height={388} fill='#D8DDE5' />
          <rect x={-106} y={-106} width={212} height={212} rx={8} fill='#FFFFFF' />
          <path
            d={QR_CODE_PATH}
            transform={`translate(${-QR_CODE_SIZE / 2} ${-QR_CODE_SIZE / 2}) scale(${QR_CODE_SIZE / modules.size})`}
            fill='#1E232C'
          />
        </g>
      </svg>
    </svg>
  )
}
