import type { Translation } from '../../translation.types';
import type en from '../en/run';

export default {
  pace: 'Ritmo',
  average: 'Medio {{pace}}',
  route: 'Tu ruta hasta ahora',
  noRoute: 'Tu ruta aparecerá cuando te muevas.',
  splits: 'Parciales',
  noSplits: 'El primero llega con 1 {{unit}}.',
  keepOpen: 'Mantén esta página abierta. El navegador detiene el GPS con la pantalla bloqueada.',
  gps: {
    good: 'GPS listo',
    searching: 'Buscando GPS. Sal a cielo abierto.',
    lost: 'Sin GPS. El tiempo sigue corriendo.',
  },
  treadmill: {
    speed: 'Velocidad',
    otherSpeed: 'Copia la de la cinta',
    slower: 'Más lento',
    faster: 'Más rápido',
    hint: 'Ajusta la velocidad cada vez que cambie la cinta, o escribe la distancia al terminar.',
    typedHint: 'La de la pantalla de la cinta. Sustituye a la calculada con tus velocidades.',
    other: 'Otra',
  },
  location: {
    denied:
      'Correr al aire libre necesita tu ubicación para la distancia y el ritmo, y el acceso se denegó. Permítelo en Ajustes. Tu ruta se queda en este dispositivo.',
    deniedInBrowser:
      'Correr al aire libre necesita tu ubicación para la distancia y el ritmo, y el acceso se denegó. Permite la ubicación para este sitio desde el icono junto a la barra de direcciones.',
    approximate:
      'Solo se permite tu ubicación aproximada, que no sirve para medir una carrera. Activa la ubicación exacta en Ajustes.',
    servicesOff:
      'La ubicación está desactivada en este dispositivo. Actívala para registrar una carrera al aire libre.',
    unsupported:
      'Este dispositivo no da la ubicación a la app. Usa Carrera en cinta o anota la carrera después.',
  },
  distance: 'Distancia',
  moving: 'En movimiento {{time}}',
  mayLock: 'Puedes bloquear la pantalla. La carrera sigue hasta que la termines.',
  pause: 'Pausar',
  resume: 'Seguir corriendo',
  paused: 'En pausa. No se suma distancia.',
  typedHint: 'El GPS midió {{distance}}. Escribe otra solo si la conoces mejor.',
  note: {
    lost: 'No hubo GPS durante {{time}}.',
    straightLine: 'Ese tramo cuenta como una línea recta, como mucho.',
    ride: 'Durante {{time}} ibas demasiado rápido para correr. No suma distancia.',
    typeLater: 'Puedes escribir la distancia al terminar.',
    paceOfRest: 'El ritmo es el del resto.',
    corrected: 'La distancia es la escrita o la del reloj.',
  },
  report: {
    movingTime: 'En movimiento',
    splitsKey: '≈ marca un parcial que no se midió entero.',
    routeKey: 'Los trazos marcan un corte, una pausa o un trayecto en vehículo.',
    route: 'Recorrido',
  },
  start: {
    waiting: {
      title: 'Buscando GPS',
      message: 'Ponte a cielo abierto. Suele tardar unos segundos.',
      action: 'Empezar sin GPS',
    },
    ready: {
      title: 'GPS listo',
      message: 'Tu carrera cuenta desde el primer paso.',
      action: 'Empezar carrera',
    },
  },
  notice: {
    title: 'Carrera al aire libre',
    text: 'El GPS mide tu carrera.',
  },
  spoken: {
    metric: 'Kilómetro {{n}}.',
    imperial: 'Milla {{n}}.',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
  },
} satisfies Translation<typeof en>;
