import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { keysOf } from '@/lib/keysOf'
import { resourceName } from '@/lib/widget/android/names'
import { WIDGET_SIZES } from '@/lib/widget/layout/variants'
import { withResources } from './resources'
import { widgetResources } from './widget/widgetResources'

const PACKAGE = 'app.tunesill.widget'

/** Writes the widgets' layouts and drawables from the one layout, and registers their providers. */
const withWidgets: ConfigPlugin = (config) =>
  withAndroidManifest(withResources(config, widgetResources()), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    )
    const providers = keysOf(WIDGET_SIZES).map((size) => ({
      $: {
        'android:name': `${PACKAGE}.${WIDGET_SIZES[size].name}Widget`,
        'android:exported': 'false' as const,
        'android:label': `@string/${resourceName(size)}_name`,
      },
      'intent-filter': [
        {
          action: [
            {
              $: {
                'android:name': 'android.appwidget.action.APPWIDGET_UPDATE',
              },
            },
          ],
        },
      ],
      'meta-data': [
        {
          $: {
            'android:name': 'android.appwidget.provider',
            'android:resource': `@xml/${resourceName(size)}`,
          },
        },
      ],
    }))
    // Prebuild can run again over its own output.
    const others = application.receiver?.filter(
      ({ $ }) => !$['android:name'].startsWith(PACKAGE),
    )
    application.receiver = [...(others ?? []), ...providers]
    return mod
  })

export default withWidgets
