import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { GroupLabel } from './section-heading'
import { Separator } from './separator'
import { Text } from './text'

interface ListGroupProps {
  title?: string
  footer?: string
  /** The default inset aligns the hairlines with the titles of rows that have an icon. */
  separatorClassName?: string
  className?: string
  children: ReactNode
}

/** Full-width rows with a hairline between them, for a screen whose background is `surfaceGrouped`. */
export function ListGroup({
  title,
  footer,
  separatorClassName = 'ms-16',
  className,
  children
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <View className={className}>
      {title !== undefined && <GroupLabel title={title} className='pt-3.5' />}
      <View className='bg-surface'>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator className={separatorClassName} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant='label' color='textMuted' className='px-4 py-2 font-normal'>
          {footer}
        </Text>
      )}
    </View>
  )
}
