import type { Translation } from '../../translation.types';
import type en from '../en/settings';

export default {
  devices: { title: 'Pulsómetros', detail: 'Banda pectoral y reloj' },
  health: { title: 'Acceso a salud', detail: 'Sueño, VFC y entrenamientos de otras apps' },
  subscription: 'Suscripción',
  free: 'Plan gratuito',
  data: { title: 'Tus datos', detail: 'Copia, restaura, exporta o elimina todos los datos' },
  errors: {
    title: 'Compartir el registro de errores',
    none: 'No hay errores registrados',
    kept_one: '{{count}} entrada, sin datos personales',
    kept_other: '{{count}} entradas, sin datos personales',
    failed: 'No se pudo compartir el registro.',
  },
  notMedical: 'Una ayuda para entrenar, no un producto sanitario.',
} satisfies Translation<typeof en>;
