import { assertRule } from '../../assertions'
import type { CheckGroup } from '../../check'
import { checkTemporaryUpload } from '../files'

const WAVEFORM_FIELD = '0,40,100'

export const WAVEFORMS_CHECKS: CheckGroup = {
  chatChecks: [
    {
      title: 'POST /media returns the waveform that it was given',
      run: (context) =>
        checkTemporaryUpload(context, { waveform: WAVEFORM_FIELD }, ({ waveform }) =>
          assertRule(waveform?.join(',') === WAVEFORM_FIELD, {
            field: 'waveform',
            received: waveform,
            fix: 'Store the comma-separated levels with the file, and return them as an array of numbers.'
          })
        )
    }
  ]
}
