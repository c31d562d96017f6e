// Each id is a package name, listed under <queries> in AndroidManifest.xml.
export const ANDROID_TASK_APPS = [
  {id: 'org.tasks', name: 'Tasks.org', supportsSubject: true},
  {id: 'org.dmfs.tasks', name: 'OpenTasks', supportsSubject: true},
  {id: 'at.techbee.jtx', name: 'jtx Board', supportsSubject: false},
];

// Each id is a URL scheme, listed under LSApplicationQueriesSchemes in
// Info.plist.
export const IOS_TASK_APPS = [
  {id: 'things', name: 'Things', titleKey: 'title', descriptionKey: 'notes'},
  {
    id: 'omnifocus',
    name: 'OmniFocus',
    titleKey: 'name',
    descriptionKey: 'note',
  },
];
