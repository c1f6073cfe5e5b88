import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia binds to CanvasKit when it is imported, so the app must be imported afterwards.
void LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') })
    .then(() => import('./PreviewApp'))
    .then(({ PreviewApp }) => registerRootComponent(PreviewApp));
