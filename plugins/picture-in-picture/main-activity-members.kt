
  // React Native stops updating views when the activity pauses, and a picture-in-picture window is paused.
  // Only the renderer is resumed, so that JavaScript still sees the app as being in the background.
  private fun findRenderer(): LifecycleEventListener? {
    val context = reactHost?.currentReactContext ?: return null
    return UIManagerHelper.getUIManager(context, UIManagerType.FABRIC) as? LifecycleEventListener
  }

  // Posted, because Expo forwards onPause to React Native from a coroutine.
  private fun resumeRendererIfVisible() {
    window.decorView.post {
      if (lifecycle.currentState.isAtLeast(Lifecycle.State.STARTED)) findRenderer()?.onHostResume()
    }
  }

  override fun onStart() {
    super.onStart()
    resumeRendererIfVisible()
  }

  override fun onPause() {
    super.onPause()
    resumeRendererIfVisible()
  }

  override fun onStop() {
    super.onStop()
    findRenderer()?.onHostPause()
  }
