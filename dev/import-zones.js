/** A layer imports only from itself and the layers before it. */
const LAYERS = [
  ['adapters', 'lib', 'constants', 'types'],
  ['context', 'hooks'],
  ['components'],
  ['features'],
  ['app', 'tasks', 'index.ts'],
  ['dev', 'test', 'bench']
]

/** A feature imports only from the features before it. */
const FEATURES = [
  'accounts',
  'ai',
  'media',
  'contacts',
  'templates',
  'saved-replies',
  'messages',
  'chats',
  'outbox',
  'sync',
  'notifications',
  'reminders',
  'queue',
  'chat-ai',
  'chat-search',
  'composer',
  'template-form',
  'forward',
  'conversation',
  'inbox',
  'team',
  'contact-directory',
  'search',
  'automations',
  'business-profile',
  'activity-log',
  'insights',
  'connection',
  'settings'
]

function createOrderedZones(groups, message) {
  return groups.slice(0, -1).map((target, index) => ({ target, from: groups.slice(index + 1).flat(), message }))
}

/** The `zones` option of ESLint's import/no-restricted-paths rule. */
module.exports = [
  ...createOrderedZones(LAYERS, 'A layer imports only from lower layers; see dev/import-zones.js.'),
  ...createOrderedZones(
    FEATURES.map((feature) => [`features/${feature}`]),
    'A feature imports only from the features listed before it in dev/import-zones.js.'
  ),
  {
    target: ['i18n', 'modules', 'plugins'],
    from: ['app', 'tasks', 'dev', 'test', 'bench'],
    message: 'Entry points and development code are not importable from here.'
  },
  {
    target: ['lib', 'constants', 'types', 'context', 'hooks', 'components', 'features', 'app'],
    from: 'adapters/native',
    message: 'Only an entry point imports native adapters. Use the interface in adapters/ instead.'
  }
]
