import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import path from 'node:path';
import {test} from 'node:test';

const outputOf = (command) =>
    execSync(command, {
        cwd: path.join(import.meta.dirname, '../../..'),
        env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', LETTERLOCK_SERVER_URL: 'https://mail.example'},
    });
const config = JSON.parse(outputOf('npx expo config --type introspect --json'));
const {ios, android} = config._internal.modResults;
const {manifest} = android.manifest;
const isRemoved = ({$}) => $['tools:node'] === 'remove';

test("a phone build takes the server's address, and allows neither plain HTTP to it nor a backup", () => {
    assert.equal(config.extra.serverUrl, 'https://mail.example');
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], undefined);
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the bundler keeps nothing that it made for another server', () => {
    assert.ok(outputOf(`node -p "require('./metro.config.cjs').cacheVersion"`).includes('https://mail.example'));
});

test('no push service can start', () => {
    assert.equal(ios.entitlements['aps-environment'], undefined);
    assert.match(manifest.application[0].provider.find(isRemoved).$['android:name'], /FirebaseInitProvider/);
});

test('the app asks only for what it uses, in its own words', () => {
    const asked = manifest['uses-permission'].filter((entry) => !isRemoved(entry)).map(({$}) => $['android:name']);
    assert.doesNotMatch(asked.join(), /CAMERA|RECORD_AUDIO|LOCATION|CONTACTS|SYSTEM_ALERT_WINDOW|AD_ID/);
    for (const use of ['FaceID', 'PhotoLibrary', 'PhotoLibraryAdd'])
        assert.match(ios.infoPlist[`NS${use}UsageDescription`], /^Letterlock /);
    assert.equal(ios.infoPlist.NSCameraUsageDescription, undefined);
});
