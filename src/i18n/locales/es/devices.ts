import type { Translation } from '../../translation.types';
import type en from '../en/devices';

export default {
  title: 'Pulsómetros',
  subtitle: 'Con el pulso en directo, tus sesiones suman zonas, TRIMP y calorías.',
  pulse: 'Frecuencia cardíaca',
  noPulse: 'Sin pulso',
  connected: 'Conectado · {{bpm}} bpm',
  source: { label: 'Fuente del pulso', none: 'Ninguna', strap: 'Banda pectoral', watch: 'Reloj' },
  strap: {
    find: 'Buscar una banda',
    another: 'Vincular otra banda',
    forget: 'Olvidar esta banda',
    nearby: 'Bandas cercanas',
    howTo: 'Humedece los electrodos y póntela primero: se activa al tocar la piel.',
    connecting: 'Conectando…',
    notFound: 'Sin señal. Póntela y mantente cerca.',
    lost: 'Banda desconectada',
    retrying: 'Sigue. Se intenta reconectar cada {{seconds}} s.',
  },
  watch: {
    waiting: 'Abre la app en tu reloj y toca «Solo pulso del test».',
    lost: 'Reloj desconectado',
    retrying: 'Sigue. Comprueba que la app esté abierta en tu reloj.',
    modes:
      'Abre la app en tu reloj. «Entrenar» inicia aquí una sesión de kyorugi. «Solo pulso del test» envía tu pulso y nunca inicia una.',
    elsewhere:
      'La app del reloj necesita un Apple Watch y un iPhone. Con cualquier otro reloj, activa la transmisión del pulso y vincúlalo como banda pectoral.',
    face: {
      workout: 'Sesión en marcha en tu teléfono',
      pulseOnly: 'Enviando tu pulso',
      testRunning: 'Test en curso: solo pulso',
      finished: 'Sesión terminada',
    },
  },
  bluetooth: {
    unsupported: 'Aquí no hay Bluetooth. Usa la app del teléfono, Chrome o Edge.',
    off: 'El Bluetooth está apagado. Enciéndelo para conectar tu banda.',
    refused: 'La app no tiene permiso para usar el Bluetooth. Dáselo en los ajustes para conectar tu banda.',
    pairAgain: 'El navegador olvida la banda al cerrar la página. Búscala de nuevo para conectarla.',
    failed: 'La búsqueda ha fallado. Apaga y enciende el Bluetooth, y vuelve a intentarlo.',
  },
  widget: { open: 'Abre la app para ver el consejo de hoy' },
} satisfies Translation<typeof en>;
