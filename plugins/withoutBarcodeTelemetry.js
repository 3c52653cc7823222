const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PACKAGE = 'com.google.android.datatransport.runtime';
const UPLOADERS = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** ML Kit, which reads QR codes on Android, reports usage to Google and has no switch to stop it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, classes] of Object.entries(UPLOADERS)) {
      const names = classes.map((name) => `${PACKAGE}.${name}`);
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
