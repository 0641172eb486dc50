import type { Translation } from '../../translation.types';
import type en from '../en/kickTest';
import kickCoaching from './kickCoaching';
import kickResult from './kickResult';
import kickReview from './kickReview';

export default {
  ...kickCoaching,
  ...kickResult,
  ...kickReview,
  set: 'Serie {{n}}',
  leg: { left: 'Izquierda', right: 'Derecha' },
  home: {
    eyebrow: 'Bandal chagui',
    subtitle: 'Tres series de 45 segundos a tope, alternando piernas. La cámara mide cada patada.',
    start: 'Empezar test',
    protocol: 'Tres series de 45 segundos, cada una seguida de 30 segundos de descanso',
    lastRest: 'El último descanso es parte del test: mide lo rápido que baja tu pulso.',
    placement: 'Coloca la cámara',
    picture: 'Un teléfono a la altura de la cadera, a tres metros de un atleta que patea de perfil',
    tips: {
      stand: 'Pon el teléfono a la altura de la cadera, a unos 3 m, con todo tu cuerpo a la vista.',
      angle: 'Ponte de perfil y patea hacia un lado de la imagen, a la altura de la cadera o más.',
      repeat: 'Usa siempre el mismo lugar y buena luz, para poder comparar los tests.',
    },
    privacy: 'El vídeo se analiza en este dispositivo. Nunca se guarda ni se envía.',
    last: 'Último resultado',
    other: 'Otros tests',
    about: {
      'fskt-10': 'Diez segundos a tope. También sirve para probar la colocación de la cámara.',
      'fskt-mult': 'Cinco series de 10 segundos, con 10 segundos de descanso entre ellas.',
    },
  },
  camera: {
    picture: 'Imagen de la cámara con el atleta detectado',
    front: 'Cambiar a la cámara frontal',
    back: 'Cambiar a la cámara trasera',
    starting: 'Iniciando la cámara…',
    denied: {
      title: 'El test necesita la cámara',
      message:
        'Las patadas se cuentan con la imagen de la cámara, así que sin ella el test no puede empezar. El vídeo nunca se guarda ni se envía. Permite la cámara en Ajustes.',
    },
    noCamera: {
      title: 'No hay ninguna cámara',
      message: 'Conecta una cámara o haz el test en un dispositivo que la tenga.',
    },
    cameraBusy: {
      title: 'La cámara no se inició',
      message: 'Cierra cualquier otra app que la use y vuelve a intentarlo.',
    },
    cameraLost: { title: 'La cámara se detuvo', message: 'Se desconectó o la está usando otra app.' },
    modelFailed: {
      title: 'No se cargó el seguimiento de patadas',
      message:
        'Cierra otras apps y vuelve a intentarlo. En un navegador, usa una versión reciente de Chrome, Edge o Safari.',
    },
    browserSettings: {
      title: 'Permite la cámara en este navegador',
      message:
        'Pulsa el icono junto a la dirección, abre los ajustes del sitio y pon Cámara en Permitir. Luego vuelve aquí.',
    },
  },
  checklist: {
    title: 'Antes del test',
    club: 'Test del club',
    framing: 'Encuadre',
    framed: 'Todo el cuerpo a la vista',
    otherPerson: '¿Sigue a otra persona? Toca al atleta en la imagen.',
    warmUp: 'Calentamiento hecho',
    warmUpDetail: 'Diez minutos y unas patadas rápidas. Sin enfermedad ni dolor.',
    pulse: 'Con pulso se añaden la recuperación, las calorías y el VO₂ estimado.',
    start: 'Empezar',
    needsWarmUp: 'Confirma el calentamiento para empezar.',
    handsFree: 'Toca y ve a tu sitio. Empieza solo.',
    walk: 'Ve a tu sitio.',
  },
  cue: {
    getReady: 'Prepárate',
    three: 'Tres',
    two: 'Dos',
    one: 'Uno',
    go: '¡Ya!',
    thirtyLeft: 'Quedan treinta segundos',
    fifteenLeft: 'Quedan quince. Mantén la altura',
    fiveLeft: 'Últimos cinco. ¡A tope!',
    stop: 'Alto. Descansa',
    backToMark: 'Diez segundos. Vuelve a tu sitio',
    stopLast: 'Alto. No te muevas y respira durante {{seconds}} segundos',
    keepStill: 'Diez segundos más. No te muevas',
    done: 'Test completado',
    stepIntoFrame: 'Entra en el encuadre',
    stopDone: 'Alto. Test completado',
  },
  live: {
    countdown: 'Prepárate',
    set: 'Serie {{n}} de {{sets}}',
    rest: 'Descanso {{n}} de {{sets}}',
    stayStill: 'No te muevas y respira',
    seconds: 'Segundos',
    stepIntoFrame: 'Entra en el encuadre',
    higher: 'Más alto',
    slowCamera: 'Cámara muy lenta',
    toBeat: 'A batir: {{n}}',
    beaten: '¡{{n}} superado!',
  },
  abort: {
    action: 'Interrumpir test',
    title: '¿Interrumpir el test?',
    message: 'El reloj sigue en marcha. Un test interrumpido no se guarda.',
    stay: 'Seguir',
    aborted: 'Test interrumpido',
    background: 'La app salió de la pantalla y la cámara no pudo seguir el test.',
    camera: 'La cámara o el seguimiento de patadas se detuvo durante el test.',
    next: 'No se guardó nada. Recupérate del todo antes de otro intento.',
    again: 'Empezar de nuevo',
  },
} satisfies Translation<typeof en>;
