// With these three keys and no Gradle file, autolinking treats the package as a pure C++ module.
// On iOS it finds the podspec, and `codegenConfig` in package.json names the provider class.
export default {
  dependency: {
    platforms: {
      android: {
        cxxModuleCMakeListsPath: "CMakeLists.txt",
        cxxModuleCMakeListsModuleName: "pushtalk_opus",
        cxxModuleHeaderName: "OpusModule",
      },
    },
  },
};
