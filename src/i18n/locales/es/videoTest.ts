import type { Translation } from '../../translation.types';
import type en from '../en/videoTest';

export default {
  entry: 'Desde un vídeo',
  about: 'Un test grabado antes',
  set: 'Serie {{n}}',
  picture: 'Un fotograma del vídeo, con el esqueleto del atleta',
  pick: {
    choose: 'Elegir vídeo',
    opening: 'Abriendo el vídeo',
    clips: 'Un clip de todo el test, o uno por serie',
    clip: 'Un clip de la serie',
    formats: 'MP4, MOV o WebM, de hasta {{minutes}} minutos.',
    framing: 'Grabado de perfil, de la cabeza a los pies',
    framingDetail: 'Una cámara quieta y nivelada, a la altura de la cadera, da más datos.',
    private: 'El vídeo no sale de este dispositivo',
    privateDetail: 'Solo se puede guardar el resultado.',
  },
  setUp: {
    title: '¿Es este el atleta?',
    subtitle: 'Si el esqueleto está sobre otra persona, toca al atleta.',
    another: 'Otro momento',
    speed: '¿Se ve a cámara lenta?',
    speedHint:
      'La cámara lenta haría que cada patada pareciera más lenta. Debe ser igual de principio a fin.',
    normal: 'No',
    analyse: 'Analizar',
  },
  reading: {
    progress: 'Analizado',
    title: 'Siguiendo las patadas',
    subtitle: 'Las series se leen a la vez y los descansos se saltan.',
  },
  starts: {
    title: 'Revisa los inicios',
    subtitle:
      'Salen de las primeras patadas. Para cambiar uno, para el vídeo en la señal y toca Empieza aquí.',
    here: 'Empieza aquí',
    at: 'Desde {{time}}',
    overlap: 'Esta serie empieza antes de que acabe la anterior. Mueve una de las dos.',
    cutShort: 'El vídeo acaba {{seconds}} s antes que esta serie, así que pueden faltar patadas.',
    oddRest:
      'El descanso previo fue de {{seconds}} s y no de {{rest}} s, así que el resultado puede no ser comparable con otros tests.',
    result: 'Ver el resultado',
  },
  problem: {
    count: 'Elige un clip de todo el test, o {{sets}} clips a la vez, uno por serie.',
    countOne: 'Elige un solo clip.',
    notVideo: '{{name}} no es un vídeo que se pueda leer aquí. Elige un archivo MP4, MOV o WebM.',
    codec:
      'Este navegador no puede decodificar {{name}}. Prueba con otro o guarda el vídeo en H.264. En un iPhone se llama Más compatible.',
    tooLong: '{{name}} dura más de {{minutes}} minutos. Recórtalo al test y vuelve a elegirlo.',
    tooShort:
      '{{name}} es demasiado corto. El test tiene {{sets}} series de {{seconds}} s a velocidad normal. Si tienes un clip por serie, elígelos todos a la vez.',
    tooShortOne: '{{name}} es demasiado corto. La serie dura {{seconds}} s a velocidad normal.',
    nobody: 'No se ha encontrado a nadie en {{name}}. El atleta debe verse de la cabeza a los pies.',
    noKicks:
      'No se han encontrado patadas. Comprueba que el esqueleto está sobre el atleta y que se le ven los pies.',
    damaged:
      'No se ha podido leer {{name}} hasta el final. Puede estar dañado o copiado a medias. Cópialo de nuevo.',
    modelFailed: 'El seguimiento de patadas no se ha cargado. Recarga la página y vuelve a intentarlo.',
  },
} satisfies Translation<typeof en>;
