// These imports and renderRootComponent are the steps of `expo-router/entry`, which takes no props.
import '@expo/metro-runtime';
import 'expo-router/build/fast-refresh';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppRoot } from '@/AppRoot';
import { routeContext } from '@/routeContext';
import { nativeDeviceServices } from '@/services/nativeDeviceServices';
import { reportUncaughtErrors } from '@/services/uncaughtErrors';

function App(): ReactNode {
    return <AppRoot services={nativeDeviceServices} routes={routeContext} />;
}

reportUncaughtErrors();
void SplashScreen.preventAutoHideAsync();
renderRootComponent(App);
