/** The first element names the resource. A shorter key invalidates all that start with it. */
export const queryKeys = {
  me: ['me'],
  mosques: ['mosques'],
  mosqueLists: ['mosques', 'list'],
  mosqueList: (searchText: string) => ['mosques', 'list', searchText],
  mosqueDetails: ['mosques', 'detail'],
  mosque: (mosqueId: string) => ['mosques', 'detail', mosqueId],
  timetables: ['timetables'],
  timetable: (mosqueId: string) => ['timetables', mosqueId],
  reservations: ['reservations'],
  reservationList: ['reservations', 'list'],
  reservation: (reservationId: string) => ['reservations', 'detail', reservationId],
  /** The prefix of every staff query. These are never stored on the device. */
  admin: ['admin'],
  mosqueRequests: ['admin', 'mosque-requests'],
  permission: (serviceName: string) => ['permission', serviceName],
  position: ['position'],
  pushToken: ['pushToken'],
  notificationPrompt: ['notificationPrompt'],
};
