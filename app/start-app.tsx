import Ionicons from '@expo/vector-icons/Ionicons'
import '@/global.css'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactElement } from 'react'

import type { Adapters } from '@/adapters/adapters'
import { reportError } from '@/lib/error-reporter'
import { registerTasks } from '@/tasks/register-tasks'
import type { AppConfig } from '@/types/app-config'

import { App } from './app'
import { createServices } from './services'

/** Called once by each entry point. The services start without React, because a background launch has no screen. */
export function startApp(adapters: Adapters, config: AppConfig): void {
  void preventAutoHideAsync()
  // Otherwise each icon of the first screen mounts empty, loads the font and renders again.
  Ionicons.loadFont().catch(reportError)
  const services = createServices(adapters, config)
  registerTasks(services)

  function RootComponent(): ReactElement {
    return <App services={services} />
  }
  registerRootComponent(RootComponent)
}
