import { configure } from '@testing-library/react-native'

// `findBy` queries wait for real HTTP responses, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 })
