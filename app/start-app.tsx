import '@/global.css'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactElement } from 'react'

import type { Adapters } from '@/adapters/adapters'
import type { AppConfig } from '@/types/app-config'

import { App } from './app'
import { createServices } from './services'

/** Called once by each entry point. The services start without React, because a background launch has no screen. */
export function startApp(adapters: Adapters, config: AppConfig): void {
  void preventAutoHideAsync()
  const services = createServices(adapters, config)

  function RootComponent(): ReactElement {
    return <App services={services} />
  }
  registerRootComponent(RootComponent)
}
