import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

/** Lays `children` over the bottom end corner of a picture, without taking its touches. */
export function PictureCorner({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className='absolute bottom-1.5 end-1.5' style={{ pointerEvents: 'none' }}>
      {children}
    </View>
  )
}
