import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { openMap } from '@/components/common/open-map'
import { Chip } from '@/components/ui/chip'
import { useBusinessName } from '@/features/accounts/hooks/use-business-name'

import { MAX_ADDRESS_LENGTH } from '../schemas/business-profile.schema'
import { MAX_MAP_LINK_LENGTH } from '../schemas/profile-form.schema'
import { parseCoordinates } from '../utils/parse-coordinates'
import { ProfileField, type ProfileFieldsProps } from './profile-fields'

/** The shop's location. The street address appears once there is a position to which it belongs. */
export function LocationFields(props: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('business-profile')
  const businessName = useBusinessName()
  const text = useWatch({ control: props.control, name: 'coordinates' })
  const { coordinates } = parseCoordinates(text.slice(0, MAX_MAP_LINK_LENGTH))

  return (
    <>
      <ProfileField
        {...props}
        name='coordinates'
        maxLength={MAX_MAP_LINK_LENGTH}
        inputProps={{ autoCapitalize: 'none', autoCorrect: false, hint: t('coordinatesHint') }}
      />
      {coordinates && (
        <>
          <Chip
            icon='map-outline'
            tone='action'
            label={t('checkOnMap')}
            onPress={() => openMap(coordinates, businessName)}
            className='self-start'
          />
          <ProfileField {...props} name='address' maxLength={MAX_ADDRESS_LENGTH} inputProps={{ multiline: true }} />
        </>
      )}
    </>
  )
}
