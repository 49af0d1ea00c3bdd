const unavailable = async () => "unavailable";

// A page cannot schedule a notification for a time when it is closed.
export const openReminders = () => ({
  canHibernate: false,
  readPermission: unavailable,
  askPermission: unavailable,
  openSettings: unavailable,
  replaceAll: unavailable,
  onTap: () => () => {},
});
