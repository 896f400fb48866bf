import type { ExpoConfig } from 'expo/config'
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins'

/** A scene that connects later reuses this runtime. In a debug build, the development launcher starts it instead. */
const START_RUNTIME_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`

/**
 * `RCTAppearance` reads the colour scheme at launch, and after that only when a mounted root view reports a change.
 * Without this refresh, an app that was launched for a poll at night would still be dark when it is opened by day.
 */
const REFRESH_COLOR_SCHEME_SOURCE = `    _ = NotificationCenter.default.addObserver(
      forName: UIScene.didActivateNotification, object: nil, queue: .main
    ) { _ in
      guard let traitCollection = RCTKeyWindow()?.traitCollection else { return }
      NotificationCenter.default.post(
        name: NSNotification.Name.RCTUserInterfaceStyleDidChange,
        object: nil,
        userInfo: [RCTUserInterfaceStyleDidChangeNotificationTraitCollectionKey: traitCollection])
    }`

/**
 * Starts JavaScript at launch on iOS. Expo's scene delegate starts it only when a window connects, which does not
 * happen when the system launches the app for a poll or a notification action.
 */
export default function withBackgroundLaunch(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: delegateConfig.modResults.contents,
      newSrc: [START_RUNTIME_SOURCE, REFRESH_COLOR_SCHEME_SOURCE].join('\n'),
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//'
    }).contents
    return delegateConfig
  })
}
