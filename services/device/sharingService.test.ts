import { listFileNames } from '@/tests/support/app/files';
import { phone } from '@/tests/support/app/phone';
import { printModule, smsModule } from '@/tests/support/app/setup/sharingModules';
import { sharingService } from './sharingService';

const CSV_FILE = { name: 'guests.csv', mimeType: 'text/csv', encoding: 'utf8' } as const;

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

describe('shareFile', () => {
  it('replaces an earlier file of the same name', async () => {
    await sharingService.shareFile({ ...CSV_FILE, content: 'Aisha Bello' });

    await sharingService.shareFile({ ...CSV_FILE, content: 'Zoë' });

    expect(phone.sharedFiles[1]).toEqual({
      name: 'guests.csv',
      mimeType: 'text/csv',
      bytes: Buffer.from('Zoë'),
    });
  });

  it('decodes base64 content', async () => {
    await sharingService.shareFile({
      name: 'qr.png',
      mimeType: 'image/png',
      content: 'iVBORw==',
      encoding: 'base64',
    });

    expect(phone.sharedFiles[0].bytes.toString('hex')).toBe('89504e47');
  });
});

describe('printHtml', () => {
  const { print } = printModule;

  it('passes the page to the print dialog', async () => {
    await sharingService.printHtml('<p>Zara</p>');

    expect(print).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Zara</p>' }));
  });

  // Android resolves as soon as the dialog opens.
  it('resolves when iOS reports that the dialog was closed', async () => {
    print.mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(sharingService.printHtml('<p>Zara</p>')).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    print.mockRejectedValueOnce(createNativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(sharingService.printHtml('<p>Zara</p>')).rejects.toThrow(
      'ERR_PRINTING_JOB_FAILED',
    );
  });
});

describe('pickTextFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    expect(await sharingService.pickTextFile(4)).toBeNull();
  });

  it('reads a file of exactly maxByteCount', async () => {
    phone.pickedDocument = 'Zoë';

    expect(await sharingService.pickTextFile(4)).toEqual({ text: 'Zoë' });
  });

  it('refuses a file above maxByteCount', async () => {
    phone.pickedDocument = 'Zoë';

    expect(await sharingService.pickTextFile(3)).toBe('tooLarge');
  });

  it.each([3, 4])(
    'leaves no copy of a 4-byte file when maxByteCount is %i',
    async (maxByteCount) => {
      phone.pickedDocument = 'Zoë';

      await sharingService.pickTextFile(maxByteCount);

      expect(listFileNames()).toEqual([]);
    },
  );

  it('marks the bytes of a Windows-1252 file that are not valid UTF-8', async () => {
    phone.pickedDocument = new Uint8Array(Buffer.from('Zoë\nBen', 'latin1'));

    expect(await sharingService.pickTextFile(100)).toEqual({ text: 'Zo\ufffd\nBen' });
  });
});

describe('composeSms', () => {
  it('opens the composer with the number and the text', async () => {
    await sharingService.composeSms('+12025550143', 'Can you come?');

    expect(smsModule.sendSMSAsync).toHaveBeenCalledWith(['+12025550143'], 'Can you come?', {});
  });
});
