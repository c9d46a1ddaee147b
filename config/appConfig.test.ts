import { readAppConfig } from './appConfig';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'wrenvite',
  EXPO_PUBLIC_CATALOGUE_URL: 'https://wrenvite.example/catalogue/',
  EXPO_PUBLIC_PHOTOS_URL: 'https://wrenvite.example/photos',
  EXPO_PUBLIC_SITE_URL: 'https://wrenvite.example/site',
};

afterEach(() => jest.restoreAllMocks());

describe('readAppConfig', () => {
  it('reads the variables and removes the trailing slash of the catalogue URL', () => {
    jest.replaceProperty(process, 'env', VARIABLES);

    expect(readAppConfig()).toEqual({
      firebase: { apiKey: 'key', projectId: 'wrenvite' },
      catalogueUrl: 'https://wrenvite.example/catalogue',
      photosUrl: 'https://wrenvite.example/photos',
      siteUrl: 'https://wrenvite.example/site',
    });
  });

  it.each([
    ['EXPO_PUBLIC_FIREBASE_API_KEY', undefined],
    ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', ''],
    ['EXPO_PUBLIC_CATALOGUE_URL', 'wrenvite.example'],
    ['EXPO_PUBLIC_CATALOGUE_URL', 'localhost:5001/catalogue'],
  ])('throws an error that names %s when it is %p', (name, value) => {
    jest.replaceProperty(process, 'env', { ...VARIABLES, [name]: value });

    expect(readAppConfig).toThrow(name);
  });
});
