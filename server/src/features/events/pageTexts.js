export const EVENT_PAGE_TEXTS = {
  en: {
    dateTimeFormat: 'cccc d LLLL yyyy, HH:mm',
    kind: { tournament: 'Tournament', clinic: 'Clinic', event: 'Event' },
    closedStatus: { cancelled: 'Cancelled', ended: 'Ended' },
    status: 'Status',
    starts: 'Starts (local time)',
    ends: 'Ends',
    organizer: 'Organized by',
    address: 'Address',
    signUp: 'Sign up',
    notFound: {
      title: 'This event is no longer available',
      description: 'It may have been removed, or the link may be incomplete.',
    },
  },
  es: {
    dateTimeFormat: "cccc d 'de' LLLL 'de' yyyy, HH:mm",
    kind: { tournament: 'Torneo', clinic: 'Clínic', event: 'Evento' },
    closedStatus: { cancelled: 'Cancelado', ended: 'Finalizado' },
    status: 'Estado',
    starts: 'Empieza (hora local)',
    ends: 'Termina',
    organizer: 'Organiza',
    address: 'Dirección',
    signUp: 'Apuntarme',
    notFound: {
      title: 'Este evento ya no está disponible',
      description: 'Puede que se haya eliminado o que el enlace esté incompleto.',
    },
  },
};
