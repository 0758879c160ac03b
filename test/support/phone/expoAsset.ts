// Replaces expo-asset as it behaves in an Android release, after its AssetModule.kt.

export const Asset = {
  fromModule: () => ({
    uri: 'assets_models_movenetlightning',
    localUri: null as string | null,
    async downloadAsync() {
      this.localUri = 'file:///data/user/0/app.upcount.mobile/cache/ExponentAsset-1f3a.tflite';
      return this;
    },
  }),
};
