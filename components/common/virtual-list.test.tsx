import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { VirtualList } from './virtual-list'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function NameList({ names }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent)
}

it('ignores the layout event of a row that has since been removed', () => {
  render(<NameList names={['Ana', 'Ben']} />)
  const handleLayout = findLayoutHandler(screen.getByText('Ben'))

  screen.rerender(<NameList names={['Ana']} />)

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow()
})
