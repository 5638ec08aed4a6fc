import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { plainTag, withResources } from './resources'

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

/** From Android 12, `allowBackup` alone no longer stops a phone-to-phone transfer. */
const withoutBackups: ConfigPlugin = (config) => {
  const exclusions = DOMAINS.map((domain) =>
    plainTag('exclude', { domain, path: '.' }),
  )
  const rules = ['cloud-backup', 'device-transfer'].map((way) =>
    plainTag(way, {}, exclusions),
  )
  const resources = {
    'xml/no_backups': plainTag('data-extraction-rules', {}, rules),
  }

  return withAndroidManifest(withResources(config, resources), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    )
    application.$['android:dataExtractionRules'] = '@xml/no_backups'
    return mod
  })
}

export default withoutBackups
