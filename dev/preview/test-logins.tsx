import axios from 'axios'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import type { PairingRequest } from '@/features/accounts/schemas/account.schema'
import type { Role } from '@/lib/permissions'

import { SITE_ORIGIN } from './site-origin'

const HEADER_HEIGHT_DP = 56
/** On a shorter window the panel would cover the scan frame, so the logins form one scrolling row. */
const MIN_WINDOW_HEIGHT_FOR_PANEL_DP = 690

interface TestLogin {
  label: string
  sitePath: string
  role: Role
  isCodeUsed?: boolean
}

const TEST_LOGINS: TestLogin[] = [
  { label: 'Admin', sitePath: '/florist', role: 'admin' },
  { label: 'Manager', sitePath: '/florist', role: 'manager' },
  { label: 'Agent', sitePath: '/florist', role: 'agent' },
  { label: 'Support', sitePath: '/florist', role: 'support' },
  { label: 'Second site', sitePath: '/dental', role: 'agent' },
  { label: 'Used code', sitePath: '/florist', role: 'admin', isCodeUsed: true }
]

async function createQrPayload({ sitePath, role, isCodeUsed }: TestLogin): Promise<string> {
  const { data } = await axios.post<PairingRequest>(`${SITE_ORIGIN}${sitePath}/dev/pairing-codes`, { role })
  if (isCodeUsed) await axios.post(`${data.siteUrl}/pair`, { pairingCode: data.pairingCode })
  return JSON.stringify(data)
}

/** Each button gets a pairing code from the site stand-in and reports it as if the camera had read it. */
export function TestLogins({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const insets = useSafeAreaInsets()
  const hasSpaceForPanel = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PANEL_DP

  function scanLogin(login: TestLogin): void {
    createQrPayload(login).then(onScan, () => showToast({ message: `No site stand-in answers at ${SITE_ORIGIN}` }))
  }

  const chips = TEST_LOGINS.map((login) => (
    <Chip
      key={login.label}
      label={login.label}
      size='medium'
      tone={login.isCodeUsed ? 'expired' : 'actionFill'}
      onPress={() => scanLogin(login)}
    />
  ))

  return (
    <View className='absolute inset-x-0 z-10' style={{ top: insets.top + HEADER_HEIGHT_DP }}>
      {hasSpaceForPanel ? (
        <View className='mx-3 items-center gap-2 rounded-2xl bg-scrim/80 p-3'>
          <Text variant='label' color='onFill'>
            No camera in the preview. Pick a test login:
          </Text>
          <View className='flex-row flex-wrap justify-center gap-2'>{chips}</View>
        </View>
      ) : (
        <ChipRow>{chips}</ChipRow>
      )}
    </View>
  )
}
