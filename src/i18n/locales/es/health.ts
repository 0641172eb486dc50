import type { Translation } from '../../translation.types';
import type en from '../en/health';

export default {
  reads: 'Lo que lee la app',
  writes: 'Lo que escribe',
  metric: {
    sleep: 'Sueño',
    hrv: 'VFC',
    restingHr: 'Pulso en reposo',
    vo2: 'VO₂ máx.',
    workouts: 'Sesiones de otras apps',
  },
  sessions: 'Sesiones de taekwondo, fuerza y carrera',
  waiting_one: '{{count}} sesión en espera. Se reintenta cada vez que abres la app.',
  waiting_other: '{{count}} sesiones en espera. Se reintentan cada vez que abres la app.',
  lastSync: 'Última sincronización: {{day}}, {{time}}',
  nothing: 'No ha llegado nada de {{store}}. Revisa los permisos y que tu dispositivo guarde allí sus datos.',
  sync: 'Sincronizar ahora',
  permissions: 'Cambiar permisos',
  disconnect: 'Dejar de sincronizar',
  failed: 'La app de salud no responde. Vuelve a intentarlo.',
  none: 'Aquí no hay app de salud',
  elsewhere:
    'En un teléfono, la app lee Apple Health o Health Connect. Aquí, un registro de diez segundos cada mañana cumple la misma función.',
  install:
    'Instala o actualiza Health Connect y vuelve a abrir esta app. Mientras tanto, un registro de diez segundos cada mañana cumple la misma función.',
  checkIn: 'Registro matinal',
  latest: 'Último dato: {{day}}',
  unread: 'No se pudo leer. Prueba Sincronizar ahora.',
  unreadFrom: 'No se pudo leer de {{store}}',
  rate: {
    title: 'Valora este entrenamiento',
    type: 'Tipo más parecido',
    pulse: {
      reading: 'Leyendo su pulso de la app de salud…',
      found: 'La sesión toma {{time}} de pulso de la app de salud.',
      none: 'No se encontró su pulso, así que la carga sale de tu esfuerzo.',
      failed: 'No se pudo leer su pulso. Vuelve más tarde, o guarda y la carga saldrá de tu esfuerzo.',
    },
  },
} satisfies Translation<typeof en>;
