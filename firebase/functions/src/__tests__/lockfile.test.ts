import rootLockfile from '../../../../package-lock.json';
import lockfile from '../../package-lock.json';
import packageJson from '../../package.json';

test.each(Object.entries(packageJson.dependencies))(
  'a deploy installs the version of %s that the tests run',
  (name, version) => {
    expect(lockfile.packages[`node_modules/${name}`].version).toBe(version);
    expect(rootLockfile.packages[`node_modules/${name}`].version).toBe(version);
  },
);

test('the lockfile names no registry', () => {
  expect(Object.values(lockfile.packages).filter((entry) => 'resolved' in entry)).toEqual([]);
});
