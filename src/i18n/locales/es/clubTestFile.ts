import type { Translation } from '../../translation.types';
import type en from '../en/clubTestFile';

export default {
  share: {
    action: 'Compartir con un entrenador',
    send: 'Compartir el archivo',
    holds: 'Solo este test',
    holdsDetail:
      'Sus patadas y su pulso, y el sexo, año de nacimiento, peso, altura y pierna con que se midió. El entrenador lo abre en Club, Importar.',
    stays: 'Todo lo demás se queda aquí',
    staysDetail: 'Sin nombre, notas, otros tests, entrenamientos ni datos de salud.',
  },
  receive: {
    title: 'Abrir un test compartido',
    detail: 'Del teléfono de un atleta',
    intro:
      'El atleta abre un test guardado y toca «Compartir con un entrenador». Guarda el archivo que te envíe y elígelo aquí.',
    choose: 'Elegir archivos',
    which: '¿De qué atleta?',
    add: 'Añadir el test',
    added: 'Añadido a los tests de {{alias}}',
    mismatch: '{{alias}} tiene otro sexo o año de nacimiento que el test.',
    held: 'Está entre los tests de {{alias}} y cuenta una sola vez.',
    own: 'Es tu propio test y sigue siendo tuyo.',
    notAdded: 'Sin añadir',
    refused: {
      notTest: 'No es un test compartido. Pide al atleta el archivo de «Compartir con un entrenador».',
      damaged: 'El archivo está dañado o fue editado. Pídelo de nuevo.',
      newer: 'Lo creó una versión más nueva de la app. Actualiza esta.',
      future: 'El test tiene fecha futura. Revisa la fecha en ambos dispositivos.',
    },
  },
} satisfies Translation<typeof en>;
